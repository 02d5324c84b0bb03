import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useGetVisitReportQuery } from '../../api/reports';
import {
  Banner,
  Card,
  Header,
  ListRow,
  PhotoGallery,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
} from '../../components';
import {
  formatDate,
  formatMoney,
  formatStoreCode,
} from '../../domain/formatting';
import { describeEstimate } from '../../domain/phantomStock';
import { labelPhotos } from '../../domain/photos';
import { selectOrganization } from '../../store/sessionSlice';
import { CaseFigures } from './components/CaseFigures';

/** One `stockCase` of the list, with its estimate, its photos and its visit. */
export function PhantomStockCaseScreen({ navigation, route }) {
  const { stockCase } = route.params;
  const { productName, productSku, visit, lostSales, photos } = stockCase;
  const currency = useSelector(state => selectOrganization(state).currency);
  // The facing markers are in the visit's document.
  const { data: report } = useGetVisitReportQuery(visit.id, {
    skip: photos.length === 0,
  });

  return (
    <Screen
      header={<Header title="Phantom stock" subtitle={visit.storeName} />}
    >
      <ScrollBody>
        <Card>
          <View>
            <Text role="heading" variant="header">
              {productName}
            </Text>
            <Text variant="caption">SKU {productSku}</Text>
          </View>
          <CaseFigures stockCase={stockCase} />
          {stockCase.mayHaveSoldOut && (
            <Text variant="caption">
              At that period’s rate of sales, the reported stock would have been
              sold by the day of the visit.
            </Text>
          )}
        </Card>
        <RowGroup>
          <ListRow
            icon="trending-down"
            title={
              lostSales === null
                ? 'No estimate of lost sales'
                : `${formatMoney(lostSales, currency)} estimated lost sales`
            }
            subtitle={`${describeEstimate(stockCase, currency)}${lostSales === null ? '' : ', for one sales period'}`}
          />
          <ListRow
            icon="clipboard-text-clock-outline"
            title={`Visit on ${formatDate(visit.date)}`}
            subtitle={visit.repName}
            onPress={() =>
              navigation.navigate('VisitReport', { visitId: visit.id })
            }
          />
          <ListRow
            icon="storefront-outline"
            title={visit.storeName}
            subtitle={[formatStoreCode(visit.storeCode), visit.groupName]
              .filter(Boolean)
              .join(' · ')}
            onPress={() =>
              navigation.navigate('StoreReport', { storeId: visit.storeId })
            }
          />
        </RowGroup>
        {photos.length > 0 ? (
          <PhotoGallery
            title="Shelf photos"
            photos={labelPhotos(photos, report?.document)}
          />
        ) : (
          <Banner
            icon="camera-off-outline"
            title="No photo of this shelf"
            message="The rep didn’t photograph this product’s category."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
