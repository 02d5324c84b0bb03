import { useMemo, useState } from 'react';
import { HeaderPill } from '../controls/HeaderPill';
import { SelectSheet } from '../overlays/SelectSheet';

/** A header pill that picks one of `options`, or with `allLabel` the value undefined. */
export function FilterPill({
  icon,
  title,
  allLabel,
  options,
  value,
  onChange,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const allOptions = useMemo(
    () => [{ value: undefined, label: allLabel }, ...options],
    [allLabel, options],
  );
  const label = allOptions.find(option => option.value === value).label;
  return (
    <>
      <HeaderPill
        hasMenu
        icon={icon}
        title={label}
        label={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isOpen={isOpen}
        title={title}
        options={allOptions}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
