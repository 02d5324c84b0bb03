import { FLAG_LABELS } from '../../domain/labels';
import { Chip } from '../display/Chip';

/** One warning chip for each of a visit's `flags`; place it in a ChipRow. */
export function FlagChips({ flags }) {
  return flags.map(flag => (
    <Chip key={flag} tone="warning" {...FLAG_LABELS[flag]} />
  ));
}
