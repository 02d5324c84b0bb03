import { useNavigation } from '@react-navigation/native';

const DESTINATIONS = {
  stores: ['Stores'],
  products: ['Products'],
  assortments: ['StoreGroups'],
  sales: ['Tabs', { screen: 'Missions' }],
};

/** Returns a function that leaves the import for the list that shows its records. */
export function useOpenImportedRecords({ kind, result }) {
  const navigation = useNavigation();
  return () => {
    const assortmentRoute = navigation
      .getState()
      .routes.find(route => route.name === 'Assortment');
    if (kind === 'assortments' && assortmentRoute) {
      navigation.popTo(assortmentRoute.name, assortmentRoute.params);
    } else if (kind === 'visits') {
      const params = { date: result.firstVisitDate, repId: undefined };
      navigation.popTo('Tabs', { screen: 'Plan', params });
    } else {
      navigation.popTo(...DESTINATIONS[kind]);
    }
  };
}
