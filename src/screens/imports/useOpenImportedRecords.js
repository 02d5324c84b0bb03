import { useNavigation } from '@react-navigation/native';

const DESTINATIONS = {
  stores: ['Stores'],
  products: ['Products'],
  assortments: ['StoreGroups'],
  visits: ['Tabs', { screen: 'Plan' }],
  sales: ['Tabs', { screen: 'Missions' }],
};

/** Returns a function that leaves the import for the list that shows the records of `kind`. */
export function useOpenImportedRecords(kind) {
  const navigation = useNavigation();
  return () => {
    const assortmentRoute = navigation
      .getState()
      .routes.find(route => route.name === 'Assortment');
    if (kind === 'assortments' && assortmentRoute) {
      navigation.popTo(assortmentRoute.name, assortmentRoute.params);
    } else {
      navigation.popTo(...DESTINATIONS[kind]);
    }
  };
}
