import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';
import { DialogStateContext } from './ConfirmProvider';
import { ToastHost } from './ToastHost';

/**
 * Draws the dialog and toasts above `children`. The root (no `sheetId`) and each open sheet have
 * a host, because a native Modal covers the root and iOS cannot present two sibling Modals.
 */
export function OverlayHost({ sheetId, children }) {
  const { request, answerRequest, topSheetId } = useContext(DialogStateContext);
  const hasDialog = request !== null && sheetId === topSheetId;
  return (
    <View style={styles.fill}>
      <View aria-hidden={hasDialog} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {hasDialog && <ConfirmDialog {...request} onAnswer={answerRequest} />}
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
