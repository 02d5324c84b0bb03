import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useListMissionsQuery } from '../../api/missions';
import {
  Banner,
  FilterPill,
  HeaderPill,
  IconButton,
  LatestImportBanner,
  ListRow,
  PageHeader,
  RowGroup,
  Screen,
  SearchPill,
  StorePills,
  Tabs,
  useDebouncedText,
} from '../../components';
import { StaleNotice, useQueryRefresh } from '../../components/reports';
import { formatCount } from '../../domain/formatting';
import { MISSION_STATUS_LABELS } from '../../domain/labels';
import {
  OUTCOMES_ICON,
  OUTCOMES_QUESTION,
  OUTCOMES_TITLE,
} from '../../domain/missionOutcomes';
import { isOpenStatus, MISSION_RULE_OPTIONS } from '../../domain/missions';
import {
  EMPTY_SELECTION,
  resolveSelection,
} from '../../domain/missionSelection';
import { spacing } from '../../theme';
import { MissionActions } from './components/MissionActions';
import { MissionList } from './components/MissionList';
import { NoMissions } from './components/NoMissions';
import { useMissionPage } from './useMissionPage';
import { useMissionSelection } from './useMissionSelection';

const NO_CRITERIA = { rule: undefined, storeId: null, groupId: null };

export function MissionsScreen({ navigation }) {
  const [status, setStatus] = useState('suggested');
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const [searchText, setSearchText] = useState('');
  const [storeIdsWithoutVisit, setStoreIdsWithoutVisit] = useState([]);
  const search = useDebouncedText(searchText.trim());
  const filter = useMemo(
    () => ({ ...criteria, search, status }),
    [criteria, search, status],
  );
  const { query } = useMissionPage(filter, 0);
  // A query without the status keeps the counts in place while another tab loads.
  const countQuery = useListMissionsQuery({ ...criteria, search, limit: 1 });
  const refreshProps = useQueryRefresh(query, countQuery);
  const [selection, setSelection] = useMissionSelection(filter);
  const statusCounts = countQuery.currentData?.statusCounts;
  const target = resolveSelection(
    selection,
    filter,
    query.currentData?.totalCount ?? 0,
  );
  const isFiltered = Boolean(search) || Object.values(criteria).some(Boolean);

  const updateCriteria = changes => setCriteria({ ...criteria, ...changes });
  const importSales = () => navigation.navigate('Import', { kind: 'sales' });

  function openOutcomes() {
    const { storeId, groupId } = criteria;
    navigation.navigate('MissionOutcomes', { storeId, groupId });
  }

  function clearFilters() {
    setCriteria(NO_CRITERIA);
    setSearchText('');
  }

  function planMissingVisits() {
    setStoreIdsWithoutVisit([]);
    navigation.navigate('PlanVisits', { storeIds: storeIdsWithoutVisit });
  }

  const filters = (
    <>
      <FilterPill
        icon="filter-variant"
        title="Type"
        allLabel="All types"
        options={MISSION_RULE_OPTIONS}
        value={criteria.rule}
        onChange={rule => updateCriteria({ rule })}
      />
      <StorePills
        storeId={criteria.storeId}
        groupId={criteria.groupId}
        onChange={updateCriteria}
      />
    </>
  );

  return (
    <Screen
      header={
        <PageHeader
          title="Missions"
          right={
            <View style={styles.actions}>
              <HeaderPill
                icon="file-upload-outline"
                title="Import"
                label="Import sales"
                onPress={importSales}
              />
              <IconButton
                icon={OUTCOMES_ICON}
                label={OUTCOMES_TITLE}
                color="onHeader"
                onPress={openOutcomes}
              />
            </View>
          }
          filters={filters}
        />
      }
      footer={
        target.count > 0 && (
          <MissionActions
            isCountShown
            status={status}
            target={target}
            onChanged={() => setSelection(EMPTY_SELECTION)}
            onStoresWithoutVisit={setStoreIdsWithoutVisit}
          />
        )
      }
    >
      <Tabs
        options={Object.entries(MISSION_STATUS_LABELS).map(
          ([value, { label }]) => ({
            value,
            label,
            count: statusCounts?.[value],
          }),
        )}
        value={status}
        onChange={setStatus}
      />
      <StaleNotice query={query} />
      {storeIdsWithoutVisit.length > 0 && (
        <Banner
          isStrip
          tone="warning"
          icon="calendar-alert"
          title={`${formatCount(storeIdsWithoutVisit.length, 'store needs', 'stores need')} a visit.`}
          trailing="Plan visits"
          onPress={planMissingVisits}
        />
      )}
      <MissionList
        filter={filter}
        query={query}
        selection={isOpenStatus(status) ? selection : null}
        selectedCount={target.count}
        onSelect={setSelection}
        header={
          <View style={styles.listHeader}>
            {status === 'suggested' && <LatestImportBanner kind="sales" />}
            {status === 'done' && (
              <RowGroup>
                <ListRow
                  icon={OUTCOMES_ICON}
                  title={OUTCOMES_TITLE}
                  subtitle={OUTCOMES_QUESTION}
                  onPress={openOutcomes}
                />
              </RowGroup>
            )}
            <SearchPill
              label="Search product or store"
              value={searchText}
              onChange={setSearchText}
            />
          </View>
        }
        emptyState={
          <NoMissions
            status={status}
            statusCounts={statusCounts}
            isFiltered={isFiltered}
            onShowAccepted={() => setStatus('accepted')}
            onClearFilters={clearFilters}
            onImport={importSales}
          />
        }
        {...refreshProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginRight: -spacing.sm },
  listHeader: { gap: 10 },
});
