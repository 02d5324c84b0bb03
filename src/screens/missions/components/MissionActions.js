import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useChangeMissionsMutation } from '../../../api/missions';
import {
  Button,
  Footer,
  showToast,
  useConfirm,
  useExclusiveAction,
} from '../../../components';
import { formatCount, formatNumber } from '../../../domain/formatting';
import { selectIsOffline } from '../../../store/deviceSlice';
import { spacing } from '../../../theme';
import { AssignSheet } from './AssignSheet';

const ACTIONS = {
  accept: { title: 'Accept', result: 'accepted' },
  assign: { title: 'Assign', result: 'assigned' },
  unassign: { title: 'Unassign', result: 'unassigned' },
  dismiss: { title: 'Delete', result: 'deleted' },
};
const MAIN_ACTIONS = {
  suggested: 'accept',
  accepted: 'assign',
  assigned: 'unassign',
};

export const isOpenStatus = status => status in MAIN_ACTIONS;

function showResult(action, { changedCount, unchanged }) {
  const countText =
    changedCount === 0 ? 'No missions' : formatCount(changedCount, 'mission');
  showToast({
    tone: unchanged.length === 0 ? 'success' : 'warning',
    title: `${countText} ${ACTIONS[action].result}`,
    message: unchanged.map(({ message }) => message).join(' '),
  });
}

/**
 * The footer that acts on `target`, from `resolveSelection`, whose missions have the open `status`.
 * `onChanged(action)` follows an action that changed any. A failed one keeps the selection.
 */
export function MissionActions({
  status,
  target,
  isCountShown = false,
  onChanged,
}) {
  const confirm = useConfirm();
  const isOffline = useSelector(selectIsOffline);
  const [changeMissions, { isLoading, originalArgs }] =
    useChangeMissionsMutation();
  const [isAssignSheetOpen, setIsAssignSheetOpen] = useState(false);
  const countText = formatCount(target.count, 'mission');

  const runAction = useExclusiveAction(async (action, options) => {
    const { data, error } = await changeMissions({
      action,
      ...target.body,
      ...options,
    });
    if (error) {
      showToast({
        tone: 'danger',
        title: `Couldn’t ${ACTIONS[action].title.toLowerCase()} ${countText}`,
        message: error.message,
      });
      return;
    }
    showResult(action, data);
    if (data.changedCount > 0) {
      onChanged(action);
    }
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete ${countText}?`,
      message: `${status === 'assigned' ? 'A deleted mission leaves its visit, and' : 'A deleted mission'} is suggested again only by newer sales figures.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction('dismiss');
    }
  }

  const handlers = {
    assign: () => setIsAssignSheetOpen(true),
    dismiss: confirmDeletion,
  };

  function renderButton(action, props) {
    const isRunning = isLoading && originalArgs.action === action;
    return (
      <Button
        title={ACTIONS[action].title}
        isLoading={isRunning}
        isDisabled={isOffline || (isLoading && !isRunning)}
        onPress={handlers[action] ?? (() => runAction(action))}
        {...props}
      />
    );
  }

  const deleteButton = renderButton('dismiss', { variant: 'dangerText' });
  return (
    <Footer
      hint={isOffline ? 'Changing missions needs a connection.' : null}
      summary={isCountShown && `${formatNumber(target.count)} selected`}
    >
      {isCountShown ? (
        <>
          {deleteButton}
          {renderButton(MAIN_ACTIONS[status])}
        </>
      ) : (
        <View style={styles.buttons}>
          {deleteButton}
          {status !== 'accepted' &&
            renderButton('assign', {
              variant: 'text',
              title: status === 'assigned' ? 'Change visit' : 'Assign',
            })}
          {renderButton(MAIN_ACTIONS[status], { style: styles.mainButton })}
        </View>
      )}
      {isAssignSheetOpen && (
        <AssignSheet
          title={`Assign ${countText}`}
          storeId={target.storeId}
          onAssign={visitId => runAction('assign', { visitId })}
          onClose={() => setIsAssignSheetOpen(false)}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  mainButton: { flexGrow: 1 },
});
