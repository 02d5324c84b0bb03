import {
  formatNumberInput,
  parseCount,
  parseDecimal,
  parsePrice,
} from './numberInput';

describe.each([
  {
    parseText: parseCount,
    validCases: [
      ['0', 0],
      [' 007 ', 7],
      ['99999', 99999],
    ],
    invalidTexts: ['-1', '1.5', '1,000', '100000', '1e3', 'six'],
  },
  {
    parseText: parseDecimal,
    validCases: [
      ['1,5', 1.5],
      ['-99.133209', -99.133209],
      ['.5', 0.5],
      ['12.', 12],
      ['-0', 0],
    ],
    invalidTexts: [
      '-',
      '.',
      '1,234.5',
      '1 000',
      'Infinity',
      '0x10',
      '1234567890123456',
    ],
  },
  {
    parseText: parsePrice,
    validCases: [
      ['21,5', '21.50'],
      ['021', '21.00'],
      ['.05', '0.05'],
      ['99999999.99', '99999999.99'],
    ],
    invalidTexts: ['-1', '1,234', '100000000', '$5', '1..2'],
  },
])('$parseText.name', ({ parseText, validCases, invalidTexts }) => {
  test.each(validCases)('parses %p as %p', (text, value) => {
    expect(parseText(text)).toEqual({ value, error: null });
  });

  test.each(invalidTexts)('refuses %p with a message', text => {
    expect(parseText(text)).toEqual({ value: null, error: expect.any(String) });
  });

  test('parses blank text as null, not zero', () => {
    expect(parseText('  ')).toEqual({ value: null, error: null });
  });

  test.each([...validCases, ['', null]])(
    'parses the formatted value of %p back',
    (_, value) => {
      expect(parseText(formatNumberInput(value))).toEqual({
        value,
        error: null,
      });
    },
  );
});
