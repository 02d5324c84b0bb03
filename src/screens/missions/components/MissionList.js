import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox, ListBody, QueryFallback, Text } from '../../../components';
import { formatNumber } from '../../../domain/formatting';
import {
  EMPTY_SELECTION,
  isMissionSelected,
  selectAllMissions,
  toggleMission,
} from '../../../domain/missionSelection';
import { spacing } from '../../../theme';
import { useMissionPage } from '../useMissionPage';
import { MissionCard, PendingMissionCard } from './MissionCard';

const getRowKey = index => String(index);

function MissionRow({ filter, index, selection, onSelect }) {
  const { query, mission } = useMissionPage(filter, index);
  return (
    <View style={styles.row}>
      {mission ? (
        <MissionCard
          mission={mission}
          isSelected={
            selection !== null && isMissionSelected(selection, mission.id)
          }
          onToggle={
            selection && (() => onSelect(toggleMission(selection, mission)))
          }
        />
      ) : (
        <PendingMissionCard query={query} />
      )}
    </View>
  );
}

/**
 * Every mission of `filter`, whose first page is `query`. A row loads its own page when it scrolls
 * into view. With a null `selection`, rows have no checkbox.
 */
export function MissionList({
  filter,
  query,
  selection,
  selectedCount,
  onSelect,
  header,
  emptyState,
  ...refreshProps
}) {
  const listRef = useRef(null);
  const firstPage = query.currentData;
  const totalCount = firstPage?.totalCount ?? 0;
  const indexes = useMemo(
    () => Array.from({ length: totalCount }, (_, index) => index),
    [totalCount],
  );

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <ListBody
      ref={listRef}
      data={indexes}
      keyExtractor={getRowKey}
      // A row that is kept for reuse would keep its page subscribed to live updates.
      maxItemsInRecyclePool={0}
      renderItem={({ index }) => (
        <MissionRow
          filter={filter}
          index={index}
          selection={selection}
          onSelect={onSelect}
        />
      )}
      ListHeaderComponent={
        <>
          {header}
          <View
            style={totalCount > 0 && selection ? styles.toolbar : styles.spacer}
          >
            {totalCount > 0 && selection && (
              <>
                <Checkbox
                  label={`Select all ${formatNumber(totalCount)}`}
                  value={selectedCount >= totalCount}
                  onChange={isChecked =>
                    onSelect(
                      isChecked
                        ? selectAllMissions(firstPage)
                        : EMPTY_SELECTION,
                    )
                  }
                />
                <Text variant="caption">Highest risk first</Text>
              </>
            )}
          </View>
        </>
      }
      ListEmptyComponent={
        firstPage ? emptyState : <QueryFallback query={query} />
      }
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 10 },
  spacer: { height: 10 },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: 2,
    paddingLeft: 14,
    paddingRight: spacing.lg,
  },
});
