import { zMissionAnswer } from '../../api/generated/schemas';
import { formatNumber } from '../../domain/formatting';
import { TextField } from '../forms/TextField';

// Notes and text answers have the same limit.
const MAX_LENGTH = zMissionAnswer.shape.note.maxLength;
const COUNTER_MIN_LENGTH = MAX_LENGTH * 0.9;

/** A multiline TextField within the API's length limit, which it shows as the text nears it. */
export function LongTextField({ value, hint, ...props }) {
  const length = value?.length ?? 0;
  const counter = `${formatNumber(length)} of ${formatNumber(MAX_LENGTH)} characters`;
  return (
    <TextField
      {...props}
      multiline
      value={value}
      maxLength={MAX_LENGTH}
      hint={length >= COUNTER_MIN_LENGTH ? counter : hint}
    />
  );
}
