import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../domain/formatting';
import { spacing } from '../../theme';
import { Text } from '../base/Text';
import { useSearch } from '../base/useSearch';
import { Button } from '../controls/Button';
import { SearchPill } from '../controls/SearchPill';
import { ListBody } from '../layout/ListBody';
import { EmptyState } from '../states/EmptyState';
import { BottomSheet } from './BottomSheet';
import { SelectOption } from './SelectOption';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

const getOptionTexts = option => [option.label, option.description];
const getOptionKey = option => String(option.value);

/** Picks from `options` (`{ value, label, description? }`); with `isMultiple`, `value` is an array, and `action` (Button props) replaces Done. */
export function SelectSheet({ isOpen, ...props }) {
  return isOpen ? <OpenSelectSheet {...props} /> : null;
}

function OpenSelectSheet({
  title,
  options,
  value,
  onChange,
  onClose,
  isMultiple = false,
  action = { title: 'Done', onPress: () => onClose() },
  emptyTitle = 'Nothing to choose yet',
}) {
  const [query, setQuery] = useState('');
  const listRef = useRef(null);
  const matches = useSearch(options, getOptionTexts, query);
  const selectedValues = useMemo(
    () => new Set(isMultiple ? value : [value]),
    [isMultiple, value],
  );
  const hasSearch = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  const changeQuery = text => {
    setQuery(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  };

  const pressOption = option => {
    if (!isMultiple) {
      onChange(option.value);
      onClose();
    } else if (selectedValues.has(option.value)) {
      onChange([...selectedValues].filter(item => item !== option.value));
    } else {
      onChange([...selectedValues, option.value]);
    }
  };

  const renderOption = option => (
    <SelectOption
      role={isMultiple ? 'checkbox' : 'radio'}
      option={option}
      isSelected={selectedValues.has(option.value)}
      onPress={() => pressOption(option)}
    />
  );

  return (
    <BottomSheet
      isOpen
      title={title}
      onClose={onClose}
      isFullHeight={hasSearch}
      footer={
        isMultiple && (
          <SelectionFooter
            matches={matches}
            selectedValues={selectedValues}
            onChange={onChange}
            action={action}
          />
        )
      }
    >
      {hasSearch ? (
        <>
          <SearchPill
            value={query}
            onChange={changeQuery}
            style={styles.search}
          />
          <ListBody
            ref={listRef}
            data={matches}
            keyExtractor={getOptionKey}
            renderItem={({ item }) => renderOption(item)}
            contentContainerStyle={styles.list}
            ListEmptyComponent={
              <EmptyState
                icon="magnify"
                title="No matches"
                message="Check the spelling or try fewer words."
              />
            }
          />
        </>
      ) : (
        <View style={styles.shortList}>
          {options.map(option => (
            <View key={getOptionKey(option)}>{renderOption(option)}</View>
          ))}
          {options.length === 0 && (
            <EmptyState icon="playlist-remove" title={emptyTitle} />
          )}
        </View>
      )}
    </BottomSheet>
  );
}

function SelectionFooter({ matches, selectedValues, onChange, action }) {
  const matchValues = matches.map(option => option.value);
  const isAllSelected =
    matches.length > 0 && matchValues.every(item => selectedValues.has(item));

  const toggleMatches = () => {
    const values = new Set(selectedValues);
    matchValues.forEach(item =>
      isAllSelected ? values.delete(item) : values.add(item),
    );
    onChange([...values]);
  };

  return (
    <View style={styles.footer}>
      <Text aria-live="polite" variant="value" style={styles.count}>
        {formatNumber(selectedValues.size)} selected
      </Text>
      <Button
        variant="text"
        title={isAllSelected ? 'Clear' : 'Select all'}
        isDisabled={matches.length === 0}
        onPress={toggleMatches}
      />
      <Button {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { paddingBottom: spacing.sm },
  shortList: { marginHorizontal: -spacing.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  count: { flexGrow: 1 },
});
