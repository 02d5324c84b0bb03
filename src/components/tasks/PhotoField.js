import { Field } from '../forms/Field';
import { VisitPhotoStrip } from '../photos/VisitPhotoStrip';
import { useVisitId } from './VisitContext';

/** A Field with the open visit's photos of `owner`; `isMissing` shows the error of a required photo. */
export function PhotoField({ owner, instruction, isMissing, ...fieldProps }) {
  return (
    <Field {...fieldProps} error={isMissing ? 'Take a photo.' : undefined}>
      <VisitPhotoStrip
        visitId={useVisitId()}
        owner={owner}
        instruction={instruction}
        isDanger={isMissing}
      />
    </Field>
  );
}
