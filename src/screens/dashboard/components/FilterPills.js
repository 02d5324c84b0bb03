import { RecordPill, StorePills } from '../../../components';
import { PeriodPill } from '../../../components/reports';

/** The Dashboard's filters. */
export function FilterPills({ filter, onChange }) {
  const updateFilter = changes => onChange({ ...filter, ...changes });
  return (
    <>
      <PeriodPill
        period={filter.period}
        onChange={period => updateFilter({ period })}
      />
      <StorePills
        storeId={filter.storeId}
        groupId={filter.groupId}
        onChange={updateFilter}
      />
      <RecordPill
        table="users"
        value={filter.repId}
        onChange={repId => updateFilter({ repId })}
      />
    </>
  );
}
