import { memo, useMemo } from 'react';
import { SelectSheet } from '../overlays/SelectSheet';
import { MenuPill } from './MenuPill';

function FilterPillContent({
  icon,
  title,
  allLabel,
  options,
  value,
  onChange,
}) {
  const allOptions = useMemo(
    () => [{ value: undefined, label: allLabel }, ...options],
    [allLabel, options],
  );
  return (
    <MenuPill
      icon={icon}
      title={title}
      valueText={allOptions.find(option => option.value === value).label}
      renderSheet={onClose => (
        <SelectSheet
          isOpen
          title={title}
          options={allOptions}
          value={value}
          onChange={onChange}
          onClose={onClose}
        />
      )}
    />
  );
}

/** A header pill that picks one of `options`, or with `allLabel` the value undefined. */
export const FilterPill = memo(FilterPillContent);
