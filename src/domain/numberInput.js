// Each parser returns `{ value, error }`. Blank text gives a null `value` and a null `error`.
// Invalid text gives a null `value` and an `error` for the user.
import { formatNumber } from './formatting';

export const MAX_COUNT = 99_999;
const MAX_PRICE_INTEGER_DIGITS = 8;
// A double represents every decimal of up to 15 significant digits.
const MAX_DECIMAL_DIGITS = 15;

const NUMBER_PATTERN = /^(-?)(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/;

const acceptValue = value => ({ value, error: null });
const refuseText = error => ({ value: null, error });

function parseNumberText(text, formatError, convertParts) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return acceptValue(null);
  }
  const match = NUMBER_PATTERN.exec(trimmedText);
  if (!match) {
    return refuseText(formatError);
  }
  const [, sign, integer, fraction = ''] = match;
  return convertParts({
    sign,
    integer: integer.replace(/^0+/, '') || '0',
    fraction,
  });
}

/** Parses `text` as an integer from 0 to `MAX_COUNT`. */
export function parseCount(text) {
  const formatError = 'Enter a whole number, 0 or more.';
  return parseNumberText(text, formatError, ({ sign, integer, fraction }) => {
    if (sign || fraction) {
      return refuseText(formatError);
    }
    return Number(integer) > MAX_COUNT
      ? refuseText(`Enter ${formatNumber(MAX_COUNT)} or less.`)
      : acceptValue(Number(integer));
  });
}

/** Parses `text` as a signed number with a decimal comma or point. */
export function parseDecimal(text) {
  return parseNumberText(
    text,
    'Enter a number, such as 12.5.',
    ({ sign, integer, fraction }) =>
      integer.length + fraction.length > MAX_DECIMAL_DIGITS
        ? refuseText(`Use at most ${MAX_DECIMAL_DIGITS} digits.`)
        : acceptValue(Number(`${sign}${integer}.${fraction}`) || 0),
  );
}

/** Parses `text` as a non-negative price; `value` is a canonical decimal string such as "21.50". */
export function parsePrice(text) {
  const formatError = 'Enter a price, such as 21.50.';
  return parseNumberText(text, formatError, ({ sign, integer, fraction }) => {
    if (sign) {
      return refuseText(formatError);
    }
    if (fraction.length > 2) {
      return refuseText('Use at most 2 decimals.');
    }
    return integer.length > MAX_PRICE_INTEGER_DIGITS
      ? refuseText('This price is too high.')
      : acceptValue(`${integer}.${fraction.padEnd(2, '0')}`);
  });
}

/** Returns the editable text for a parsed `value`, with the locale's decimal separator. */
export function formatNumberInput(value) {
  const separator = formatNumber(0.5).includes(',') ? ',' : '.';
  return String(value ?? '').replace('.', separator);
}
