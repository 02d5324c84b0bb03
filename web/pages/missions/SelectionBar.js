import { useState } from 'react';
import { useChangeMissionsMutation } from '../../../src/api/missions';
import { formatCount, formatNumber } from '../../../src/domain/formatting';
import {
  describeDeletion,
  describeMissionChange,
  MAIN_MISSION_ACTIONS,
  MISSION_ACTIONS,
} from '../../../src/domain/missions';
import {
  EMPTY_SELECTION,
  resolveSelection,
  selectAllMissions,
} from '../../../src/domain/missionSelection';
import { Button, ConfirmDialog, showToast } from '../../components';
import { AssignDialog } from './AssignDialog';
import styles from './missions.module.css';

const DIALOG_ACTIONS = ['assign', 'dismiss'];

/** Selects all matches and acts on the selection. `isStale` says that another page is loading. */
export function SelectionBar({ filter, page, isStale, selection, onSelect }) {
  const [changeMissions, { isLoading, originalArgs }] =
    useChangeMissionsMutation();
  const [pendingAction, setPendingAction] = useState(null);
  const { body, count, storeId } = resolveSelection(
    selection,
    filter,
    page.totalCount,
  );
  const mainAction = MAIN_MISSION_ACTIONS[filter.status];
  const closeDialog = () => setPendingAction(null);

  async function runAction(action, options) {
    closeDialog();
    const reply = await changeMissions({ action, ...body, ...options });
    showToast(describeMissionChange(action, count, reply));
    if (reply.data?.changedCount > 0) {
      onSelect(EMPTY_SELECTION);
    }
  }

  function renderButton(action) {
    const isRunning = isLoading && originalArgs.action === action;
    const startAction = DIALOG_ACTIONS.includes(action)
      ? setPendingAction
      : runAction;
    return (
      <Button
        key={action}
        variant={action === mainAction ? 'primary' : 'secondary'}
        isBusy={isRunning}
        disabled={count === 0 || (isLoading && !isRunning)}
        onClick={() => startAction(action)}
      >
        {MISSION_ACTIONS[action].title}
      </Button>
    );
  }

  return (
    <div className={`${styles.selectionBar} screen-only`}>
      <label className={styles.checkbox}>
        <input
          type="checkbox"
          disabled={isStale}
          checked={count >= page.totalCount}
          onChange={({ target }) =>
            onSelect(target.checked ? selectAllMissions(page) : EMPTY_SELECTION)
          }
        />
        Select all {formatNumber(page.totalCount)}
      </label>
      <span role="status" className={`secondary ${styles.selectedCount}`}>
        {count > 0 && `${formatNumber(count)} selected`}
      </span>
      {[...new Set(['dismiss', 'assign', mainAction])].map(renderButton)}
      {pendingAction === 'dismiss' && (
        <ConfirmDialog
          {...describeDeletion(filter.status, count)}
          onConfirm={() => runAction('dismiss')}
          onCancel={closeDialog}
        />
      )}
      {pendingAction === 'assign' && (
        <AssignDialog
          title={`Assign ${formatCount(count, 'mission')}`}
          storeId={storeId}
          onAssign={visitId => runAction('assign', { visitId })}
          onClose={closeDialog}
        />
      )}
    </div>
  );
}
