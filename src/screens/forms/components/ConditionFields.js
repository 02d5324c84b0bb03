import { ControlledField, OptionField } from '../../../components';
import {
  findField,
  listConditionAnswers,
} from '../../../domain/formDefinition';

const ALWAYS = 'always';

/** The "show only if" inputs of a field's draft `form`. `sources` are the fields that it can depend on. */
export function ConditionFields({ form, sources, sourceId }) {
  const source = findField(sources, sourceId);

  function changeSource(value) {
    const nextSourceId = value === ALWAYS ? null : value;
    if (nextSourceId !== sourceId) {
      form.setValue('sourceId', nextSourceId, { shouldDirty: true });
      form.setValue('sourceAnswer', null, { shouldDirty: true });
    }
  }

  return (
    <>
      <OptionField
        label="Show"
        value={sourceId ?? ALWAYS}
        onChange={changeSource}
        options={[
          { value: ALWAYS, label: 'Always' },
          ...sources.map(({ id, label }) => ({
            value: id,
            label: `Only if “${label}”`,
          })),
        ]}
        isDisabled={sources.length === 0}
        hint={
          sources.length === 0 &&
          'A field can depend on a yes/no or choice field above it.'
        }
      />
      {source && (
        <ControlledField
          as={OptionField}
          control={form.control}
          name="sourceAnswer"
          label="Is answered"
          options={listConditionAnswers(source)}
          isRequired
        />
      )}
    </>
  );
}
