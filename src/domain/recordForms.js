import { formatNumber } from './formatting';

/** The `confirm` options for leaving an edited form, also for one in a sheet. */
export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** A zod error map: words an `issue` for the user. A schema's own message takes precedence. */
export function describeIssue({ code, origin, input, minimum, maximum }) {
  if (input === null || input === undefined || input === '') {
    return 'Fill in this field.';
  }
  const isNumber = typeof input === 'number';
  if (code === 'too_small' && isNumber) {
    return `Enter ${formatNumber(minimum)} or more.`;
  }
  if (code === 'too_big' && isNumber) {
    return `Enter ${formatNumber(maximum)} or less.`;
  }
  if (code === 'too_big' && origin === 'string') {
    return `Use at most ${formatNumber(maximum)} characters.`;
  }
  return 'Check this value.';
}

/** Trims the top-level texts of `values`. A blank one becomes null where `schema` allows that. */
export function trimValues(schema, values) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => {
      if (typeof value !== 'string') {
        return [name, value];
      }
      const isNullable = schema.shape[name]?.safeParse(null).success;
      return [name, value.trim() || (isNullable ? null : '')];
    }),
  );
}

/** Returns the fields of `record` that `schema` declares. */
export function pickSchemaFields(schema, record) {
  return Object.fromEntries(
    Object.keys(schema.shape).map(name => [name, record[name]]),
  );
}

/** Returns the fields of `values` that differ from those of `baseValues`. */
export function pickChangedFields(values, baseValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(baseValues[name]),
    ),
  );
}

/** Returns whether `changes` replace a value that changed from `baseValues` to `currentValues`. */
export function hasConflictingChange(changes, baseValues, currentValues) {
  const concurrentChanges = pickChangedFields(currentValues, baseValues);
  return Object.keys(pickChangedFields(changes, currentValues)).some(
    name => name in concurrentChanges,
  );
}
