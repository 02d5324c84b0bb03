import { useListMissionsQuery } from '../../../src/api/missions';
import { formatNumber } from '../../../src/domain/formatting';
import {
  MISSION_RULE_LABELS,
  MISSION_STATUS_LABELS,
} from '../../../src/domain/labels';
import {
  OUTCOMES_ICON,
  OUTCOMES_TITLE,
} from '../../../src/domain/missionOutcomes';
import {
  describeEmptyList,
  MISSION_RULE_OPTIONS,
} from '../../../src/domain/missions';
import {
  Button,
  Card,
  EmptyState,
  PageHeader,
  Popover,
  SegmentedControl,
  UrlSearchField,
  useTableState,
  useUrlParams,
} from '../../components';
import { FilterBar } from '../../filter/FilterBar';
import { OptionList } from '../../filter/OptionList';
import { useReportFilter } from '../../filter/useReportFilter';
import { useSession } from '../../session/SessionContext';
import { MissionList } from './MissionList';

const NO_CRITERIA = { rule: null, storeId: null, groupId: null, search: null };
const ALL_RULES_OPTION = { value: undefined, label: 'All types' };

function useMissionFilter() {
  const [{ status, rule, search }, updateParams] = useUrlParams();
  const { storeId, groupId } = useReportFilter().filter;
  const filter = {
    status: Object.hasOwn(MISSION_STATUS_LABELS, status) ? status : 'suggested',
    rule: Object.hasOwn(MISSION_RULE_LABELS, rule) ? rule : undefined,
    search,
    storeId,
    groupId,
  };
  return [filter, updateParams];
}

function RuleFilter({ rule, onChange }) {
  return (
    <Popover
      label="Type"
      icon="filter-variant"
      text={(MISSION_RULE_LABELS[rule] ?? ALL_RULES_OPTION).label}
    >
      {close => (
        <OptionList
          options={[ALL_RULES_OPTION, ...MISSION_RULE_OPTIONS].map(
            ({ value, label }) => ({
              label,
              isSelected: value === rule,
              changes: { rule: value },
            }),
          )}
          onSelect={changes => {
            onChange(changes);
            close();
          }}
        />
      )}
    </Popover>
  );
}

function NoMissions({ filter, statusCounts, onChange }) {
  const isFiltered = Object.keys(NO_CRITERIA).some(name => filter[name]);
  const { nextStep, ...texts } = describeEmptyList(
    filter.status,
    statusCounts,
    isFiltered,
  );
  const buttons = {
    clearFilters: (
      <Button onClick={() => onChange(NO_CRITERIA)}>Clear filters</Button>
    ),
    showAccepted: (
      <Button
        variant="primary"
        onClick={() => onChange({ status: 'accepted' })}
      >
        Show accepted missions
      </Button>
    ),
    importSales: (
      <Button
        variant="primary"
        icon="file-upload-outline"
        to="/imports?kind=sales"
      >
        Import a sales file
      </Button>
    ),
  };
  return <EmptyState {...texts} action={buttons[nextStep]} />;
}

export function MissionsPage() {
  const { today } = useSession();
  const [filter, updateParams] = useMissionFilter();
  const { getFilteredPath } = useReportFilter();
  const tableState = useTableState();
  const { offset, limit } = tableState.params;
  const query = useListMissionsQuery({ ...filter, offset, limit });
  const statusCounts = query.data?.statusCounts;
  const csvExport = {
    url: '/missions/export.csv',
    params: { ...filter, from: null, to: null, repId: null },
    fileName: `aislemark-missions-${today}.csv`,
  };

  return (
    <>
      <PageHeader title="Missions" subtitle="Highest sales at risk first">
        <FilterBar fields={['store']} csvExport={csvExport}>
          <RuleFilter rule={filter.rule} onChange={updateParams} />
          <span className="screen-only">
            <Button
              icon={OUTCOMES_ICON}
              to={getFilteredPath('/missions/results')}
            >
              {OUTCOMES_TITLE}
            </Button>
          </span>
        </FilterBar>
      </PageHeader>
      <Card
        isFlush
        actions={
          <>
            <SegmentedControl
              label="Status"
              options={Object.entries(MISSION_STATUS_LABELS).map(
                ([value, { label }]) => ({
                  value,
                  label: statusCounts
                    ? `${label} ${formatNumber(statusCounts[value])}`
                    : label,
                }),
              )}
              value={filter.status}
              onChange={status => updateParams({ status })}
            />
            <UrlSearchField label="Search product or store" />
          </>
        }
      >
        {/* The key empties the selection when the filter changes. */}
        <MissionList
          key={JSON.stringify(filter)}
          filter={filter}
          query={query}
          tableState={tableState}
          empty={
            <NoMissions
              filter={filter}
              statusCounts={statusCounts}
              onChange={updateParams}
            />
          }
        />
      </Card>
    </>
  );
}
