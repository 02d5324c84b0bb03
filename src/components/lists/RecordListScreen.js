import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, formatNumber } from '../../domain/formatting';
import { spacing } from '../../theme';
import { useSearch } from '../base/useSearch';
import { FloatingAddButton } from '../controls/FloatingAddButton';
import { SearchPill } from '../controls/SearchPill';
import { CardRow } from '../layout/CardRow';
import { Header } from '../layout/Header';
import { ListBody } from '../layout/ListBody';
import { Screen } from '../layout/Screen';
import { EmptyState } from '../states/EmptyState';
import { FirstSyncGate } from '../sync/FirstSyncGate';
import { SyncBanner } from '../sync/SyncBanner';
import { useSyncRefresh } from '../sync/useSyncRefresh';
import { FilterPill } from './FilterPill';
import { useListFilters } from './useListFilters';

const NO_FILTERS = [];

const getRecordId = record => record.id;

/**
 * A pushed screen that lists synced `records` of the kind `noun`, with search, filters and any add
 * button. `getTexts(record)` and `filters` (FilterPill props with `getValue(record)`) must be stable.
 * `scope` precedes the count in the header, `pills` follow the filters, and `note` precedes the rows.
 * A new `orderKey` mounts the rows again, at the top: FlashList would only move them.
 * `addButton` and `importKind` also give `emptyState` its actions.
 */
export function RecordListScreen({
  title,
  scope,
  noun,
  importKind,
  pills,
  note,
  records,
  orderKey,
  getTexts,
  searchLabel,
  filters = NO_FILTERS,
  renderRow,
  emptyState,
  addButton,
  children,
}) {
  const navigation = useNavigation();
  const refreshProps = useSyncRefresh();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const { activeFilters, filteredRecords, chosenValues, clearFilters } =
    useListFilters(records, filters);
  const matches = useSearch(filteredRecords, getTexts, query);
  const hasRecords = records.length > 0;
  const totalText = formatCount(records.length, noun);
  const countText =
    matches.length === records.length
      ? totalText
      : `${formatNumber(matches.length)} of ${totalText}`;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, chosenValues]);

  function showAllRecords() {
    setQuery('');
    clearFilters();
  }

  const pillRow = hasRecords && (pills || filters.length > 0) && (
    <>
      {activeFilters.map(filter => (
        <FilterPill key={filter.title} {...filter} />
      ))}
      {pills}
    </>
  );
  const importAction = importKind && {
    icon: 'file-upload-outline',
    label: `Import ${importKind}`,
    onPress: () => navigation.navigate('Import', { kind: importKind }),
  };
  const noRecordState = {
    action: addButton && {
      icon: 'plus',
      title: addButton.label,
      onPress: addButton.onPress,
    },
    secondaryAction: importAction && {
      icon: importAction.icon,
      title: 'Import from a file',
      onPress: importAction.onPress,
    },
    ...emptyState,
  };
  const noMatchState = {
    icon: 'magnify',
    title: `No ${noun}s match`,
    message: 'Check the spelling, or widen your search.',
    action: {
      title: `Show all ${noun}s`,
      variant: 'secondary',
      onPress: showAllRecords,
    },
  };

  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={[scope, hasRecords && countText]
            .filter(Boolean)
            .join(' · ')}
          actions={importAction ? [importAction] : []}
          pills={pillRow}
        />
      }
    >
      <SyncBanner />
      <FirstSyncGate>
        {hasRecords && (
          <SearchPill
            label={searchLabel}
            value={query}
            onChange={setQuery}
            style={styles.search}
          />
        )}
        <ListBody
          key={orderKey}
          ref={listRef}
          hasAddButton={Boolean(addButton)}
          data={matches}
          keyExtractor={getRecordId}
          renderItem={({ item, index }) => (
            <CardRow
              isFirst={index === 0}
              isLast={index === matches.length - 1}
            >
              {renderRow(item)}
            </CardRow>
          )}
          ListHeaderComponent={matches.length > 0 ? note : null}
          ListEmptyComponent={
            <EmptyState {...(hasRecords ? noMatchState : noRecordState)} />
          }
          {...refreshProps}
        />
        {hasRecords && addButton && <FloatingAddButton {...addButton} />}
      </FirstSyncGate>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: spacing.lg,
    marginTop: 14,
    marginBottom: spacing.xs,
  },
});
