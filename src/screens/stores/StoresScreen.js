import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { RecordListScreen } from '../../components';
import { selectGroupOptions, selectStores } from '../../store/catalogSelectors';
import { STORE_SEARCH, StoreRow } from './components/StoreRow';

const POSITION_FILTER = {
  icon: 'map-marker-outline',
  title: 'Position',
  allLabel: 'Any position',
  options: [
    { value: true, label: 'Has a position' },
    { value: false, label: 'No position' },
  ],
  getValue: store => store.lat !== null,
};

export function StoresScreen({ navigation }) {
  const stores = useSelector(selectStores);
  const groupOptions = useSelector(selectGroupOptions);
  const filters = useMemo(
    () => [
      {
        icon: 'store-cog-outline',
        title: 'Group',
        allLabel: 'All groups',
        options: groupOptions,
        getValue: store => store.groupId,
      },
      POSITION_FILTER,
    ],
    [groupOptions],
  );

  return (
    <RecordListScreen
      {...STORE_SEARCH}
      title="Stores"
      noun="store"
      records={stores}
      filters={filters}
      renderRow={store => <StoreRow isGroupShown store={store} />}
      addButton={{
        label: 'Add store',
        onPress: () => navigation.navigate('StoreEditor'),
      }}
      importKind="stores"
      emptyState={{
        icon: 'storefront-outline',
        title: 'No stores yet',
        message:
          'Add the stores that your reps visit, or import them all from a CSV or Excel file.',
      }}
    />
  );
}
