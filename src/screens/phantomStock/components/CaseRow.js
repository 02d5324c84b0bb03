import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PhotoTile, Text, Touchable } from '../../../components';
import { formatLostSales } from '../../../domain/phantomStock';
import { selectOrganization } from '../../../store/sessionSlice';
import { spacing } from '../../../theme';
import { CaseFigures } from './CaseFigures';

/** A case in a list, which opens its details. */
export function CaseRow({ stockCase }) {
  const navigation = useNavigation();
  const currency = useSelector(state => selectOrganization(state).currency);
  const { productName, visit, lostSales } = stockCase;
  const photo = stockCase.photos.find(({ urls }) => urls !== null);
  return (
    <Touchable
      onPress={() => navigation.navigate('PhantomStockCase', { stockCase })}
      style={styles.row}
    >
      <View style={styles.heading}>
        {photo && (
          <PhotoTile photo={photo} label="Shelf photo" style={styles.photo} />
        )}
        <View style={styles.titles}>
          <Text variant="rowTitle">{productName}</Text>
          <Text variant="caption">{visit.storeName}</Text>
        </View>
        <Text variant={lostSales === null ? 'caption' : 'value'}>
          {formatLostSales(lostSales, currency)}
        </Text>
      </View>
      <CaseFigures stockCase={stockCase} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, padding: 14 },
  heading: { flexDirection: 'row', gap: spacing.md },
  photo: { width: 44, height: 44 },
  titles: { flex: 1, gap: 1 },
});
