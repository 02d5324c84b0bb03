import { listVisibleFields } from '../../domain/formAnswers';
import { Card } from '../layout/Card';
import { FormField } from './FormField';

/**
 * A card for each visible field of a form, to go directly in a ScrollBody.
 *
 * @param {object} props.answers By field id.
 * @param {object} props.errors A message by field id, as `validateAnswers` returns.
 * @param {Function} props.onChange Gets the field's id and its value: null when cleared, and NaN
 *   for text that is not a number, which must not be stored.
 * @param {Function} props.renderPhotos Returns the control of the photo field that it is given.
 * @param {Function} [props.getCardProps] Returns further props for the card of a field's id.
 */
export function FormFields({
  fields,
  answers,
  errors,
  onChange,
  renderPhotos,
  getCardProps,
}) {
  return listVisibleFields(fields, answers).map(field => (
    <Card key={field.id} {...getCardProps?.(field.id)}>
      <FormField
        field={field}
        value={answers[field.id] ?? null}
        error={errors[field.id]}
        onChange={value => onChange(field.id, value)}
        photos={field.type === 'photo' && renderPhotos(field)}
      />
    </Card>
  ));
}
