import { buildProduct } from '../../dev/testing/records';
import { startRepStore } from '../../dev/testing/startTestStore';
import {
  createFacingsField,
  createPriceField,
  createTotalField,
  createUnitsField,
  getFieldValue,
} from '../domain/numberFields';
import { selectFieldError } from './numberEntrySlice';
import {
  answerAvailability,
  settleTyping,
  stepValue,
  typeInvalidText,
  typeValue,
} from './numberEntryThunks';
import { selectVisitDocument } from './visitSelectors';
import { checkIn } from './visitThunks';

const COLA = buildProduct({ suggestedPrice: '20.00', minStock: 12 });
const RIVAL = buildProduct({ sku: 'R1', name: 'Rival', isOwnBrand: false });
const TOTAL = createTotalField(COLA.category);
const FACINGS = createFacingsField(COLA);
const UNITS = createUnitsField(COLA);
const PRICE = createPriceField(COLA);

let app;

beforeEach(async () => {
  app = await startRepStore({ products: [COLA, RIVAL] });
  await app.run(checkIn(app.visitId, null));
});

const getDocument = () => app.select(selectVisitDocument, app.visitId);
const getValue = field => getFieldValue(getDocument(), field);
const getError = field => app.select(selectFieldError, field.id);
const getHaptics = () => app.services.haptics.triggered;

/** Types the value of each keystroke in turn. */
async function typeValues(field, ...values) {
  for (const value of values) {
    await app.dispatch(typeValue(app.visitId, field, value));
  }
}

async function enterValue(field, value) {
  await typeValues(field, value);
  app.dispatch(settleTyping());
}

const stepTo = (field, value) =>
  app.dispatch(stepValue(app.visitId, field, value, getValue(field)));

describe('total facings', () => {
  beforeEach(() => enterValue(FACINGS, 10));

  test('a first digit below own facings gives no error or haptic', async () => {
    await typeValues(TOTAL, 4);
    expect(getError(TOTAL)).toBeNull();
    await enterValue(TOTAL, 40);
    expect(getValue(TOTAL)).toBe(40);
    expect(getHaptics()).toEqual([]);
  });

  test('a settled total below own facings is refused', async () => {
    await enterValue(TOTAL, 40);
    await enterValue(TOTAL, 4);
    expect(getValue(TOTAL)).toBe(40);
    expect(getError(TOTAL)).toBe(
      '4 wasn’t saved. Own facings (10) can’t be more than the total (4).',
    );
    expect(getHaptics()).toEqual(['warning']);
  });
});

describe('facings', () => {
  beforeEach(() => enterValue(TOTAL, 40));

  test('a refused value leaves a blank product unanswered', async () => {
    await typeValues(FACINGS, 5, 50);
    expect(getDocument().shelfEntries).toEqual([]);
    expect(getError(FACINGS)).toMatch(/^50 wasn’t saved/);
    expect(getError(TOTAL)).toBe(
      'Own facings (50) can’t be more than the total (40).',
    );
  });

  test('a refused value restores the stored value, also after a restart', async () => {
    await enterValue(FACINGS, 6);
    await typeValues(FACINGS, 5, 50);
    const restartedApp = await app.restart();
    const visitDocument = restartedApp.select(selectVisitDocument, app.visitId);
    expect(getFieldValue(visitDocument, FACINGS)).toBe(6);
  });

  test('deleting the last digit saves the rest and clears both errors', async () => {
    await typeValues(FACINGS, 5, 50, 5);
    expect(getValue(FACINGS)).toBe(5);
    expect([getError(FACINGS), getError(TOTAL)]).toEqual([null, null]);
  });

  test('a new total clears its error, and the row still says what was not saved', async () => {
    await enterValue(FACINGS, 50);
    await enterValue(TOTAL, 60);
    expect(getError(TOTAL)).toBeNull();
    expect(getError(FACINGS)).toMatch(/^50 wasn’t saved/);
  });

  test('a step past the total is refused', async () => {
    await enterValue(FACINGS, 40);
    await stepTo(FACINGS, 41);
    expect(getValue(FACINGS)).toBe(40);
    expect(getHaptics()).toEqual(['warning']);
  });

  test('a competitor’s facings are not limited by the total', async () => {
    const field = createFacingsField(RIVAL);
    await enterValue(field, 50);
    expect(getValue(field)).toBe(50);
  });

  test('marking the product absent saves 0 and clears its error', async () => {
    await enterValue(FACINGS, 50);
    await app.dispatch(answerAvailability(app.visitId, FACINGS, false));
    expect(getDocument().shelfEntries).toEqual([
      { productId: COLA.id, facings: 0, available: false },
    ]);
    expect(getError(FACINGS)).toBeNull();
  });
});

describe('units', () => {
  test('a count below the minimum gives one haptic, when it is settled', async () => {
    await typeValues(UNITS, 1, 11);
    expect(getHaptics()).toEqual([]);
    app.dispatch(settleTyping());
    app.dispatch(settleTyping());
    expect(getHaptics()).toEqual(['warning']);
  });

  test('only the step that raises the flag gives a haptic', async () => {
    await enterValue(UNITS, 12);
    await stepTo(UNITS, 11);
    await stepTo(UNITS, 10);
    expect(getHaptics()).toEqual(['warning']);
  });

  test('clearing the text removes the entry', async () => {
    await enterValue(UNITS, 0);
    expect(getValue(UNITS)).toBe(0);
    await enterValue(UNITS, null);
    expect(getDocument().stockEntries).toEqual([]);
  });
});

describe('price', () => {
  test('a typo leaves none of its prefixes saved', async () => {
    await typeValues(PRICE, '2.00', '21.00', '215.00', '2150.00');
    expect(getValue(PRICE)).toBeNull();
    expect(getError(PRICE)).toMatch(/Check for a typo/);
  });

  test('text that is not a price leaves none of its prefixes saved', async () => {
    await enterValue(PRICE, '20.00');
    await typeValues(PRICE, '1.00', '1.20', '1.23');
    await app.dispatch(typeInvalidText(app.visitId, PRICE, 'Use 2 decimals.'));
    app.dispatch(settleTyping());
    expect(getValue(PRICE)).toBe('20.00');
    expect(getError(PRICE)).toBe('That wasn’t saved. Use 2 decimals.');
  });

  test('a leading 0 is an error only once it is settled', async () => {
    await typeValues(PRICE, '0.00');
    expect(getError(PRICE)).toBeNull();
    app.dispatch(settleTyping());
    expect(getError(PRICE)).toMatch(/Enter a price above 0/);
  });
});

describe('the number of state changes, each of which runs all mounted selectors', () => {
  async function countStateChanges(thunk) {
    const states = new Set([app.store.getState()]);
    const unsubscribe = app.store.subscribe(() =>
      states.add(app.store.getState()),
    );
    await app.dispatch(thunk);
    unsubscribe();
    return states.size - 1;
  }

  test('is one for a stepper tap', async () => {
    const thunk = stepValue(app.visitId, FACINGS, 1, null);

    expect(await countStateChanges(thunk)).toBe(1);
  });

  test('is one for a keystroke after the first', async () => {
    await enterValue(FACINGS, 3);
    await typeValues(FACINGS, 2);

    expect(await countStateChanges(typeValue(app.visitId, FACINGS, 21))).toBe(
      1,
    );
  });
});
