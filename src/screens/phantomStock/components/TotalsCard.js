import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, SectionTitle, Text } from '../../../components';
import {
  describeCaseCounts,
  formatLostSales,
  PHANTOM_STOCK_METHOD,
} from '../../../domain/phantomStock';
import { selectOrganization } from '../../../store/sessionSlice';

export function TotalsCard({ totals }) {
  const currency = useSelector(state => selectOrganization(state).currency);
  return (
    <>
      <Card>
        <View style={styles.figures}>
          <Text variant="caption">Estimated lost sales</Text>
          <Text variant="pageTitle">
            {formatLostSales(totals.lostSales, currency)}
          </Text>
          <Text variant="label">{describeCaseCounts(totals)}</Text>
        </View>
        <Text variant="caption">{PHANTOM_STOCK_METHOD}</Text>
      </Card>
      <SectionTitle isInList title="Largest first" />
    </>
  );
}

const styles = StyleSheet.create({ figures: { gap: 1 } });
