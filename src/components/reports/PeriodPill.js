import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  formatDateRange,
  formatPeriod,
  getDateRangeError,
  PERIOD_PRESETS,
  resolvePeriod,
} from '../../domain/periods';
import { selectToday } from '../../store/deviceSlice';
import { spacing } from '../../theme';
import { Button } from '../controls/Button';
import { DateField } from '../forms/DateField';
import { MenuPill } from '../lists/MenuPill';
import { BottomSheet } from '../overlays/BottomSheet';
import { SelectOption } from '../overlays/SelectOption';

function PeriodSheet({ period, onChange, onClose }) {
  const today = useSelector(selectToday);
  // Null while the presets are shown.
  const [range, setRange] = useState(null);
  const error = range && getDateRangeError(range);

  function applyPeriod(selectedPeriod) {
    onChange(selectedPeriod);
    onClose();
  }

  const presets = (
    <View role="radiogroup" style={styles.options}>
      {Object.entries(PERIOD_PRESETS).map(([preset, { label, getRange }]) => (
        <SelectOption
          key={preset}
          role="radio"
          option={{ label, description: formatDateRange(getRange(today)) }}
          isSelected={period.preset === preset}
          onPress={() => applyPeriod({ preset })}
        />
      ))}
      <SelectOption
        role="radio"
        option={{
          label: 'Custom dates',
          description: period.preset ? undefined : formatDateRange(period),
        }}
        isSelected={!period.preset}
        onPress={() => setRange(resolvePeriod(period, today))}
      />
    </View>
  );

  return (
    <BottomSheet
      isOpen
      title={range ? 'Custom dates' : 'Date range'}
      onClose={onClose}
      footer={
        range && (
          <Button
            title="Show these dates"
            isDisabled={error !== null}
            onPress={() => applyPeriod(range)}
          />
        )
      }
    >
      {range ? (
        <>
          <DateField
            label="Start date"
            value={range.from}
            onChange={from => setRange({ ...range, from })}
          />
          <DateField
            label="End date"
            value={range.to}
            error={error}
            onChange={to => setRange({ ...range, to })}
          />
        </>
      ) : (
        presets
      )}
    </BottomSheet>
  );
}

/** The header pill that shows a report's `period` and changes it. */
export function PeriodPill({ period, onChange }) {
  return (
    <MenuPill
      icon="calendar-month-outline"
      title="Date range"
      valueText={formatPeriod(period)}
      renderSheet={onClose => (
        <PeriodSheet period={period} onChange={onChange} onClose={onClose} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.lg },
});
