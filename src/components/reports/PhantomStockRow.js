import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useGetPhantomStockPageQuery } from '../../api/phantomStock';
import {
  describeCaseCounts,
  formatLostSales,
  PHANTOM_STOCK_ICON,
} from '../../domain/phantomStock';
import { selectOrganization } from '../../store/sessionSlice';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { ListRow } from '../layout/ListRow';
import { RowGroup } from '../layout/RowGroup';
import { usePeriodRange } from './usePeriodRange';

function describeTotals(totals) {
  if (!totals) {
    return 'Reported in stock, but not found';
  }
  return totals.caseCount === 0 ? 'No cases found' : describeCaseCounts(totals);
}

/** The phantom stock totals of a report `filter`, which open its cases. */
export function PhantomStockRow({ filter }) {
  const navigation = useNavigation();
  const currency = useSelector(state => selectOrganization(state).currency);
  const { period, ...recordIds } = filter;
  const params = { ...usePeriodRange(period), ...recordIds, limit: 1 };
  const totals = useGetPhantomStockPageQuery(params).currentData?.totals;
  return (
    <RowGroup>
      <ListRow
        icon={PHANTOM_STOCK_ICON}
        title="Phantom stock"
        subtitle={describeTotals(totals)}
        trailing={
          <>
            {totals?.lostSales ? (
              <Text variant="value">
                {formatLostSales(totals.lostSales, currency)}
              </Text>
            ) : null}
            <Icon name="chevron-right" />
          </>
        }
        onPress={() => navigation.navigate('PhantomStock', { filter })}
      />
    </RowGroup>
  );
}
