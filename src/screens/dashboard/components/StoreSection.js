import { useNavigation } from '@react-navigation/native';
import { ListRow, RowGroup, SectionTitle } from '../../../components';
import { needsAttention } from '../../../domain/reports';
import { StoreRow } from './StoreRow';

/** The lowest-scoring stores that miss a target or have a flag, and the way to all stores. */
export function StoreSection({ report: { attentionStores, targets }, filter }) {
  const navigation = useNavigation();
  const stores = attentionStores.filter(store =>
    needsAttention(store, targets),
  );
  return (
    <>
      <SectionTitle
        title={stores.length > 0 ? 'Stores that need attention' : 'Stores'}
      />
      <RowGroup>
        {stores.map(store => (
          <StoreRow
            key={store.id}
            store={store}
            targets={targets}
            period={filter.period}
          />
        ))}
        <ListRow
          icon="store-search-outline"
          title="All store reports"
          onPress={() => navigation.navigate('StoreList', { filter })}
        />
      </RowGroup>
    </>
  );
}
