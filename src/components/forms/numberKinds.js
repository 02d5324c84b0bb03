import { Platform } from 'react-native';
import { parseCount, parseDecimal, parsePrice } from '../../domain/numberInput';

/** Maps the `kind` prop of the number inputs to its parser and keypad. */
export const NUMBER_KINDS = {
  count: { parseText: parseCount, keyboardType: 'number-pad' },
  decimal: { parseText: parseDecimal, keyboardType: 'decimal-pad' },
  price: { parseText: parsePrice, keyboardType: 'decimal-pad' },
  signedDecimal: {
    parseText: parseDecimal,
    // The numeric keypads of iOS have no minus key.
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  },
};
