import { useMemo, useState } from 'react';

/**
 * Narrows `records` by the chosen option of each of `filters`: `{ title, options, getValue }`.
 * A chosen value that is no longer among the options does not filter.
 */
export function useListFilters(records, filters) {
  const [chosenValues, setChosenValues] = useState({});
  const activeFilters = useMemo(
    () =>
      filters.map(filter => ({
        ...filter,
        value: filter.options.find(
          option => option.value === chosenValues[filter.title],
        )?.value,
        onChange: value =>
          setChosenValues(values => ({ ...values, [filter.title]: value })),
      })),
    [filters, chosenValues],
  );
  const filteredRecords = useMemo(
    () =>
      records.filter(record =>
        activeFilters.every(
          ({ value, getValue }) =>
            value === undefined || getValue(record) === value,
        ),
      ),
    [records, activeFilters],
  );
  return {
    activeFilters,
    filteredRecords,
    chosenValues,
    clearFilters: () => setChosenValues({}),
  };
}
