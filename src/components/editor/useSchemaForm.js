import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { describeIssue, trimValues } from '../../domain/recordForms';

/**
 * A react-hook-form form that trims its texts and checks them against the zod object `schema`,
 * with messages for the user. `findErrors(values)` returns further messages by field name.
 */
export function useSchemaForm({ schema, defaultValues, findErrors }) {
  async function resolveValues(rawValues, context, options) {
    const values = trimValues(schema, rawValues);
    const resolveSchema = zodResolver(schema, { error: describeIssue });
    const result = await resolveSchema(values, context, options);
    const ruleErrors = Object.entries(findErrors?.(values) ?? {})
      .filter(([, message]) => message)
      .map(([name, message]) => [name, { type: 'rule', message }]);
    return {
      values: result.values,
      errors: { ...Object.fromEntries(ruleErrors), ...result.errors },
    };
  }

  return useForm({ defaultValues, resolver: resolveValues });
}
