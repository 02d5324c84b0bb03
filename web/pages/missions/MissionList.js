import { useState } from 'react';
import { formatMoney, formatStoreCode } from '../../../src/domain/formatting';
import { MISSION_RULE_LABELS } from '../../../src/domain/labels';
import {
  describeMissionProgress,
  isOpenStatus,
} from '../../../src/domain/missions';
import {
  EMPTY_SELECTION,
  isMissionSelected,
  toggleMission,
} from '../../../src/domain/missionSelection';
import {
  Chip,
  DataTable,
  Icon,
  IconButton,
  QueryState,
} from '../../components';
import { useSession } from '../../session/SessionContext';
import { EditMissionDialog } from './EditMissionDialog';
import { MissionDialog } from './MissionDialog';
import styles from './missions.module.css';
import { SelectionBar } from './SelectionBar';

const getMissionName = ({ title, storeName }) => `${title}, ${storeName}`;

function MissionProgress({ mission }) {
  const progress = describeMissionProgress(mission);
  return (
    progress && (
      <div
        className={styles.progress}
        style={{ color: `var(--color-${progress.color})` }}
      >
        <Icon name={progress.icon} size={16} />
        <span>{progress.text}</span>
      </div>
    )
  );
}

function listColumns(currency, onOpen) {
  return [
    {
      id: 'title',
      header: 'Mission',
      renderCell: mission => (
        <>
          <button
            type="button"
            className={styles.title}
            onClick={() => onOpen(mission.id)}
          >
            {mission.title}
          </button>
          <p className="secondary">{mission.reason}</p>
          <MissionProgress mission={mission} />
        </>
      ),
    },
    {
      id: 'store',
      header: 'Store',
      renderCell: ({ storeName, storeCode }) => (
        <>
          {storeName}
          <p className="secondary">{formatStoreCode(storeCode)}</p>
        </>
      ),
    },
    {
      id: 'rule',
      header: 'Type',
      renderCell: ({ rule }) => <Chip {...MISSION_RULE_LABELS[rule]} />,
    },
    {
      id: 'salesAtRisk',
      header: 'Sales at risk',
      isNumeric: true,
      renderCell: ({ salesAtRisk }) => (
        <strong>
          {formatMoney(salesAtRisk, currency, { isRounded: true })}
        </strong>
      ),
    },
  ];
}

/** One page of the missions of `filter`, with a selection that spans pages. */
export function MissionList({ filter, query, tableState, empty }) {
  const { currency } = useSession().organization;
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const [openMissionId, setOpenMissionId] = useState(null);
  const [editedMission, setEditedMission] = useState(null);
  const isOpen = isOpenStatus(filter.status);
  const columns = listColumns(currency, setOpenMissionId);

  const selectColumn = {
    id: 'select',
    header: <span className="visually-hidden">Selected</span>,
    renderCell: mission => (
      <input
        type="checkbox"
        aria-label={getMissionName(mission)}
        disabled={!query.currentData}
        checked={isMissionSelected(selection, mission.id)}
        onChange={() => setSelection(toggleMission(selection, mission))}
      />
    ),
  };
  const editColumn = {
    id: 'edit',
    header: <span className="visually-hidden">Edit</span>,
    renderCell: mission => (
      <IconButton
        icon="pencil-outline"
        label={`Edit ${getMissionName(mission)}`}
        onClick={() => setEditedMission(mission)}
      />
    ),
  };

  return (
    <>
      <QueryState query={query}>
        {page => (
          <div className={isOpen ? styles.selectable : undefined}>
            {isOpen && page.totalCount > 0 && (
              <SelectionBar
                filter={filter}
                page={page}
                isStale={!query.currentData}
                selection={selection}
                onSelect={setSelection}
              />
            )}
            <DataTable
              label="Missions"
              columns={
                isOpen ? [selectColumn, ...columns, editColumn] : columns
              }
              rows={page.items}
              tableState={tableState}
              totalCount={page.totalCount}
              empty={empty}
            />
          </div>
        )}
      </QueryState>
      {openMissionId && (
        <MissionDialog
          missionId={openMissionId}
          onClose={() => setOpenMissionId(null)}
        />
      )}
      {editedMission && (
        <EditMissionDialog
          mission={editedMission}
          onClose={() => setEditedMission(null)}
        />
      )}
    </>
  );
}
