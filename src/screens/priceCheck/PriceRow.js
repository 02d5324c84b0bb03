import { useSelector } from 'react-redux';
import { Chip, ChipRow, NumberInput } from '../../components';
import {
  ProductRow,
  useNumberField,
  WarningFlag,
} from '../../components/counts';
import { useDocumentSelector } from '../../components/tasks';
import { formatMoney, formatPercent } from '../../domain/formatting';
import { createPriceField } from '../../domain/numberFields';
import { comparePrice } from '../../domain/prices';
import { findEntry } from '../../domain/visitDocument';
import { selectOrganization } from '../../store/sessionSlice';

function describeComparison(comparison, currency) {
  const { differenceCents, differencePct, isInRange } = comparison;
  const verdict = isInRange ? 'In range' : 'Out of range';
  if (differenceCents === 0) {
    return verdict;
  }
  const signed = { isSigned: true };
  const amount = formatMoney(differenceCents / 100, currency, signed);
  return `${amount} (${formatPercent(differencePct, signed)}) · ${verdict}`;
}

export function PriceRow({ product }) {
  const { currency } = useSelector(selectOrganization);
  const { value, previousValue, error, isSettled, inputProps } = useNumberField(
    createPriceField(product),
  );
  const isUnavailable = useDocumentSelector(
    visitDocument =>
      findEntry(visitDocument, 'shelfEntries', product.id)?.available === false,
  );
  const comparison = value === null ? null : comparePrice(value, product);
  const isOutOfRange = comparison?.isInRange === false;
  // Further digits only raise a price, so one that is too low may still come into range.
  const isPending = !isSettled && comparison?.differenceCents < 0;

  const renderFlag = () => {
    if (comparison === null) {
      return (
        isUnavailable && (
          <ChipRow>
            <Chip icon="cancel" label="Not available · no price needed" />
          </ChipRow>
        )
      );
    }
    const label = describeComparison(comparison, currency);
    return isOutOfRange ? (
      <WarningFlag label={label} isPending={isPending} />
    ) : (
      <ChipRow>
        <Chip tone="success" icon="check" label={label} />
      </ChipRow>
    );
  };

  return (
    <ProductRow
      name={product.name}
      caption={`Suggested ${formatMoney(product.suggestedPrice, currency)}`}
      previousText={
        previousValue !== null && formatMoney(previousValue, currency)
      }
      error={error}
      flag={renderFlag()}
    >
      <NumberInput
        {...inputProps}
        kind="price"
        isDanger={error !== null || (isOutOfRange && !isPending)}
      />
    </ProductRow>
  );
}
