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
import {
  describeDeletion,
  describeMissionChange,
  MAIN_MISSION_ACTIONS,
  MISSION_ACTIONS,
} from '../../../domain/missions';
import { selectIsOffline } from '../../../store/deviceSlice';
import { spacing } from '../../../theme';
import { AssignSheet } from './AssignSheet';

/**
 * The footer that acts on `target`, from `resolveSelection`, whose missions have the open `status`.
 * `onChanged(action)` follows an action that changed any. A failed one keeps the selection.
 * `onStoresWithoutVisit(storeIds)` follows every reply, with the stores whose missions found no visit.
 */
export function MissionActions({
  status,
  target,
  isCountShown = false,
  onChanged,
  onStoresWithoutVisit,
}) {
  const confirm = useConfirm();
  const isOffline = useSelector(selectIsOffline);
  const [changeMissions, { isLoading, originalArgs }] =
    useChangeMissionsMutation();
  const [isAssignSheetOpen, setIsAssignSheetOpen] = useState(false);
  const countText = formatCount(target.count, 'mission');

  const runAction = useExclusiveAction(async (action, options) => {
    const reply = await changeMissions({ action, ...target.body, ...options });
    showToast(describeMissionChange(action, target.count, reply));
    if (reply.error) {
      return;
    }
    onStoresWithoutVisit?.(reply.data.storeIdsWithoutVisit);
    if (reply.data.changedCount > 0) {
      onChanged(action);
    }
  });

  async function confirmDeletion() {
    if (await confirm(describeDeletion(status, target.count))) {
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
        title={MISSION_ACTIONS[action].title}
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
          {renderButton(MAIN_MISSION_ACTIONS[status])}
        </>
      ) : (
        <View style={styles.buttons}>
          {deleteButton}
          {status === 'assigned' ? (
            <>
              {renderButton('unassign', { variant: 'text' })}
              {renderButton('assign', {
                title: 'Change visit',
                style: styles.mainButton,
              })}
            </>
          ) : (
            <>
              {status === 'suggested' &&
                renderButton('assign', { variant: 'text' })}
              {renderButton(MAIN_MISSION_ACTIONS[status], {
                style: styles.mainButton,
              })}
            </>
          )}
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
