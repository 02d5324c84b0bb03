/** The server's limits on input, read from the generated schemas where they state them. */
import {
  zApiKeyInput,
  zFormField,
  zFormInput,
  zMissionFilter,
  zPushRequest,
  zVisitDocument,
  zWebhookInput,
} from './generated/schemas';

// Unlike a string schema, an array schema has no maxLength property.
function getMaximumItemCount(arraySchema) {
  return arraySchema.def.checks
    .map(check => check._zod.def)
    .find(({ check }) => check === 'max_length').maximum;
}

export const MAXIMUM_BATCH_SIZE = getMaximumItemCount(zPushRequest.shape.items);
export const MAXIMUM_FIELD_COUNT = getMaximumItemCount(zFormInput.shape.fields);
export const MAXIMUM_CHOICE_COUNT = getMaximumItemCount(
  zFormField.shape.options,
);
export const MAXIMUM_MARKER_COUNT = getMaximumItemCount(
  zVisitDocument.shape.facingMarkers.unwrap(),
);
export const MAXIMUM_SEARCH_LENGTH = zMissionFilter.shape.search
  .unwrap()
  .unwrap().maxLength;
export const MAXIMUM_KEY_NAME_LENGTH = zApiKeyInput.shape.name.maxLength;
export const MAXIMUM_WEBHOOK_URL_LENGTH = zWebhookInput.shape.url.maxLength;
