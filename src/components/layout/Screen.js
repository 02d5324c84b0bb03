import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { useBottomInset } from './useBottomInset';

/** A screen's frame: `header`, body and `footer`, clear of the home bar and the keyboard. */
export function Screen({ header, footer, children }) {
  const styles = useStyles();
  const hasTabBar = useContext(TabBarLayoutContext) !== undefined;
  const bottomInset = useBottomInset();
  // A footer's own bottom padding counts toward the inset.
  const paddingBottom = Math.max(0, bottomInset - (footer ? spacing.md : 0));
  // The padding is the overlap of this view and the keyboard in window coordinates, so the view
  // must start at the top of the window. Edge-to-edge Android needs it as much as iOS does.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <View style={styles.body}>{children}</View>
      <View
        style={[footer ? styles.footer : null, !hasTabBar && { paddingBottom }]}
      >
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { backgroundColor: colors.card },
}));
