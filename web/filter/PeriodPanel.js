import { useState } from 'react';
import { isCalendarDate } from '../../src/domain/dates';
import { getDateRangeError, PERIOD_PRESETS } from '../../src/domain/periods';
import { Button, TextField } from '../components';
import styles from './filter.module.css';
import { OptionList } from './OptionList';

export function PeriodPanel({ period, filter, onSelect }) {
  const [from, setFrom] = useState(filter.from);
  const [to, setTo] = useState(filter.to);
  const error = [from, to].every(isCalendarDate)
    ? getDateRangeError({ from, to })
    : 'Enter both dates.';

  function applyRange(event) {
    event.preventDefault();
    if (!error) {
      onSelect({ period: null, from, to });
    }
  }

  return (
    <>
      <OptionList
        options={Object.entries(PERIOD_PRESETS).map(([preset, { label }]) => ({
          label,
          isSelected: preset === period.preset,
          changes: { period: preset, from: null, to: null },
        }))}
        onSelect={onSelect}
      />
      <form noValidate className={styles.range} onSubmit={applyRange}>
        <TextField label="From" type="date" value={from} onChange={setFrom} />
        <TextField
          label="To"
          type="date"
          value={to}
          onChange={setTo}
          error={error}
        />
        <Button type="submit" variant="primary">
          Apply dates
        </Button>
      </form>
    </>
  );
}
