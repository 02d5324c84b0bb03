import { RecordPill } from '../../../components';
import { PeriodPill } from '../../../components/reports';

/** The Dashboard's filters. A store and a group replace each other. */
export function FilterPills({ filter, onChange }) {
  const updateFilter = changes => onChange({ ...filter, ...changes });
  return (
    <>
      <PeriodPill
        period={filter.period}
        onChange={period => updateFilter({ period })}
      />
      <RecordPill
        table="stores"
        value={filter.storeId}
        onChange={storeId =>
          updateFilter({ storeId, groupId: storeId ? null : filter.groupId })
        }
      />
      <RecordPill
        table="storeGroups"
        value={filter.groupId}
        onChange={groupId =>
          updateFilter({ groupId, storeId: groupId ? null : filter.storeId })
        }
      />
      <RecordPill
        table="users"
        value={filter.repId}
        onChange={repId => updateFilter({ repId })}
      />
    </>
  );
}
