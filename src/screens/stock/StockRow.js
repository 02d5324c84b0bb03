import { Stepper } from '../../components';
import {
  ProductRow,
  useNumberField,
  WarningFlag,
} from '../../components/counts';
import { formatNumber } from '../../domain/formatting';
import { createUnitsField } from '../../domain/numberFields';

export function StockRow({ product }) {
  const field = createUnitsField(product);
  const { value, previousValue, error, isSettled, inputProps } =
    useNumberField(field);
  const isBelowMinimum = value !== null && field.hasWarning(value);
  return (
    <ProductRow
      name={product.name}
      caption={`Minimum ${formatNumber(product.minStock)}`}
      previousText={previousValue !== null && formatNumber(previousValue)}
      error={error}
      flag={
        isBelowMinimum && (
          <WarningFlag
            label={`Below minimum · ${formatNumber(product.minStock - value)} short`}
            isPending={!isSettled}
          />
        )
      }
    >
      <Stepper {...inputProps} isDanger={isBelowMinimum && isSettled} />
    </ProductRow>
  );
}
