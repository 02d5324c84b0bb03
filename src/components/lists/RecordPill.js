import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { formatStoreCode } from '../../domain/formatting';
import { selectRecord, selectSortedRecords } from '../../store/recordSelectors';
import { SelectSheet } from '../overlays/SelectSheet';
import { MenuPill } from './MenuPill';

const RECORD_FILTERS = {
  stores: {
    title: 'Store',
    allLabel: 'All stores',
    icon: 'storefront-outline',
    nameKey: 'name',
    getDescription: store => formatStoreCode(store.code),
  },
  storeGroups: {
    title: 'Group',
    allLabel: 'All groups',
    icon: 'store-cog-outline',
    nameKey: 'name',
  },
  // A supervisor or a deactivated user can have visits from their time as a rep.
  users: {
    title: 'Rep',
    allLabel: 'All reps',
    icon: 'account-outline',
    nameKey: 'displayName',
    getDescription: user => (user.active ? user.email : 'Deactivated'),
  },
};

function RecordSheet({ table, ...sheetProps }) {
  const { title, allLabel, nameKey, getDescription } = RECORD_FILTERS[table];
  const records = useSelector(state =>
    selectSortedRecords(state, table, nameKey),
  );
  const options = useMemo(
    () => [
      { value: null, label: allLabel },
      ...records.map(record => ({
        value: record.id,
        label: record[nameKey],
        description: getDescription?.(record),
      })),
    ],
    [records, allLabel, nameKey, getDescription],
  );
  return <SelectSheet isOpen title={title} options={options} {...sheetProps} />;
}

/** A header pill that picks the id of one record of `table`, or null for all. */
export function RecordPill({ table, value, onChange }) {
  const { title, allLabel, icon, nameKey } = RECORD_FILTERS[table];
  const name = useSelector(
    state => selectRecord(state, table, value)?.[nameKey] ?? allLabel,
  );
  return (
    <MenuPill
      icon={icon}
      title={title}
      valueText={name}
      renderSheet={onClose => (
        <RecordSheet
          table={table}
          value={value}
          onChange={onChange}
          onClose={onClose}
        />
      )}
    />
  );
}

/** The pills of a filter's `{ storeId, groupId }`. Choosing one clears the other. */
export function StorePills({ storeId, groupId, onChange }) {
  return (
    <>
      <RecordPill
        table="stores"
        value={storeId}
        onChange={id => onChange({ storeId: id, groupId: id ? null : groupId })}
      />
      <RecordPill
        table="storeGroups"
        value={groupId}
        onChange={id => onChange({ groupId: id, storeId: id ? null : storeId })}
      />
    </>
  );
}
