import { SegmentedControl } from './SegmentedControl';

const GRADED_OPTIONS = [
  { value: true, label: 'Yes', icon: 'check', tone: 'success' },
  { value: false, label: 'No', icon: 'close', tone: 'danger' },
];
const NEUTRAL_OPTIONS = GRADED_OPTIONS.map(option => ({
  ...option,
  tone: 'info',
}));

/** A true/false choice whose null `value` is unanswered; `isNeutral` drops the green and red. */
export function YesNo({ isNeutral = false, ...props }) {
  return (
    <SegmentedControl
      {...props}
      options={isNeutral ? NEUTRAL_OPTIONS : GRADED_OPTIONS}
    />
  );
}
