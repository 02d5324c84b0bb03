import { MAX_COUNT } from '../domain/numberInput';
import { zStockEntry } from './generated/schemas';
import * as limits from './limits';

test('each limit is found in its schema', () => {
  expect({ ...limits }).toEqual({
    MAXIMUM_BATCH_SIZE: 200,
    MAXIMUM_FIELD_COUNT: 100,
    MAXIMUM_CHOICE_COUNT: 100,
    MAXIMUM_MARKER_COUNT: 2000,
    MAXIMUM_SEARCH_LENGTH: 200,
    MAXIMUM_KEY_NAME_LENGTH: 200,
    MAXIMUM_WEBHOOK_URL_LENGTH: 2000,
  });
});

test('a count field has the limit of the API', () => {
  expect(MAX_COUNT).toBe(zStockEntry.shape.units.maxValue);
});
