/** The wording of phantom stock on the phone and in the portal. */
import { formatCount, formatMoney, formatNumber } from './formatting';

export const PHANTOM_STOCK_ICON = 'package-variant-closed-remove';

export const PHANTOM_STOCK_METHOD =
  'The retailer’s file reported stock, and a rep found none within 7 days after that period’s end.';

export const NO_PHANTOM_STOCK = {
  icon: PHANTOM_STOCK_ICON,
  title: 'No phantom stock found',
  message:
    'A case appears when an imported sales file reports stock and a rep finds none within 7 days. Try other dates, or import a file with stock figures.',
};

export const SOLD_OUT_LABEL = {
  label: 'May have sold out',
  icon: 'cart-outline',
  tone: 'info',
};

export const UNGROUPED_STORES = {
  name: 'Stores without a group',
  hint: 'Put them in their chain’s group to send their cases.',
};

/** Keeps the cents, so that cases and groups add up to their total. */
export function formatLostSales(lostSales, currency) {
  return lostSales === null ? 'No estimate' : formatMoney(lostSales, currency);
}

/** Describes `totals`: "12 cases in 5 stores · 2 without an estimate". */
export function describeCaseCounts({
  caseCount,
  storeCount,
  unestimatedCount,
}) {
  const counts = `${formatCount(caseCount, 'case')} in ${formatCount(storeCount, 'store')}`;
  return unestimatedCount > 0
    ? `${counts} · ${formatNumber(unestimatedCount)} without an estimate`
    : counts;
}

export const describeReportedStock = ({ stockOnHand }) =>
  `${formatNumber(stockOnHand)} in stock`;

export const describeRepCount = ({ countedUnits }) =>
  countedUnits === null ? '0 on the shelf' : '0 counted';

/** Describes the inputs of a case's estimate, or the one that is missing. */
export function describeEstimate({ lostUnits, price }, currency) {
  if (lostUnits === null) {
    return 'No recent sales figures';
  }
  return price === null
    ? 'No suggested price'
    : `${formatCount(lostUnits, 'unit')} × ${formatMoney(price, currency)}`;
}
