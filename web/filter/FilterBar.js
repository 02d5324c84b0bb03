import { useState } from 'react';
import {
  getExportDownload,
  useGetFilterOptionsQuery,
} from '../../src/api/reports';
import { formatStoreCode } from '../../src/domain/formatting';
import { formatDateRange, formatPeriod } from '../../src/domain/periods';
import {
  Button,
  Popover,
  QueryState,
  SearchField,
  useDownload,
} from '../components';
import styles from './filter.module.css';
import { OptionList } from './OptionList';
import { PeriodPanel } from './PeriodPanel';
import { useReportFilter } from './useReportFilter';

function listStoreOptions({ groups, stores }, { storeId, groupId }) {
  const createOption = (label, detail, selection) => ({
    label,
    detail,
    isSelected: selection.storeId === storeId && selection.groupId === groupId,
    changes: { storeId: null, groupId: null, ...selection },
  });
  return [
    createOption('All stores', null, {}),
    ...groups.map(({ id, name }) =>
      createOption(name, 'Group', { groupId: id }),
    ),
    ...stores.map(({ id, name, code }) =>
      createOption(name, formatStoreCode(code), { storeId: id }),
    ),
  ];
}

function listRepOptions({ reps }, { repId }) {
  return [{ name: 'All reps' }, ...reps].map(({ id, name }) => ({
    label: name,
    isSelected: id === repId,
    changes: { repId: id ?? null },
  }));
}

function SearchPanel({ label, listOptions, filter, onSelect }) {
  const [search, setSearch] = useState('');
  const query = useGetFilterOptionsQuery({ search });
  return (
    <>
      <SearchField
        autoFocus
        label={label}
        value={search}
        onChange={setSearch}
      />
      <QueryState query={query}>
        {options => (
          <OptionList
            options={listOptions(options, filter)}
            onSelect={onSelect}
          />
        )}
      </QueryState>
    </>
  );
}

/**
 * The controls of the URL's report filter, followed by `children` and Export CSV. `fields` selects
 * the controls. `csvExport` is null for no button, or replaces the visits export's `url`, file
 * `name` or some of its `params`.
 */
export function FilterBar({
  fields = ['period', 'store', 'rep'],
  csvExport = {},
  children,
}) {
  const { period, filter, updateFilter } = useReportFilter();
  const { storeId, groupId, repId } = filter;
  const { currentData: names } = useGetFilterOptionsQuery(
    { storeId, groupId, repId },
    { skip: !storeId && !groupId && !repId },
  );
  const [download, isDownloading] = useDownload();
  const storeNames = [
    storeId && (names?.storeName ?? 'One store'),
    groupId && (names?.groupName ?? 'One group'),
  ];
  const storeText = storeNames.filter(Boolean).join(', ');

  const createSelectHandler = close => changes => {
    updateFilter(changes);
    close();
  };

  function exportCsv() {
    const { name = storeText, params, ...overrides } = csvExport;
    download({
      ...getExportDownload({ ...filter, ...params }, name),
      ...overrides,
    });
  }

  return (
    <>
      {fields.includes('period') && (
        <>
          <span className={styles.printedRange}>{formatDateRange(filter)}</span>
          <Popover
            label="Period"
            icon="calendar-range"
            text={formatPeriod(period)}
          >
            {close => (
              <PeriodPanel
                period={period}
                filter={filter}
                onSelect={createSelectHandler(close)}
              />
            )}
          </Popover>
        </>
      )}
      {fields.includes('store') && (
        <Popover
          label="Stores"
          icon="storefront-outline"
          text={storeText || 'All stores'}
        >
          {close => (
            <SearchPanel
              label="Search stores"
              listOptions={listStoreOptions}
              filter={filter}
              onSelect={createSelectHandler(close)}
            />
          )}
        </Popover>
      )}
      {fields.includes('rep') && (
        <Popover
          label="Rep"
          icon="account-outline"
          text={repId ? (names?.repName ?? 'One rep') : 'All reps'}
        >
          {close => (
            <SearchPanel
              label="Search reps"
              listOptions={listRepOptions}
              filter={filter}
              onSelect={createSelectHandler(close)}
            />
          )}
        </Popover>
      )}
      {children}
      {csvExport && (
        <span className="screen-only">
          <Button variant="primary" isBusy={isDownloading} onClick={exportCsv}>
            Export CSV
          </Button>
        </span>
      )}
    </>
  );
}
