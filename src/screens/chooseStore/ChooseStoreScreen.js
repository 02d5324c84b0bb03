import { CommonActions } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import uuid from 'react-native-uuid';
import {
  RecordListScreen,
  useGrantedPosition,
  useOpenVisit,
} from '../../components';
import {
  indexRouteVisitsByStore,
  sortStoresByDistance,
} from '../../domain/unplannedVisits';
import { selectStores } from '../../store/catalogSelectors';
import { selectToday } from '../../store/deviceSlice';
import { useFocusedSelector } from '../../store/useFocusedSelector';
import { selectOwnVisits, selectVisit } from '../../store/visitSelectors';
import { STORE_SEARCH } from '../stores/components/StoreRow';
import { NearbyStoreRow } from './components/NearbyStoreRow';
import { PositionNote } from './components/PositionNote';

/** Takes this screen off the stack once the visit exists, so that Back then leads to Route. */
function useCloseAfterCheckIn(navigation, routeKey, visitId) {
  const isStarted = useSelector(
    state => selectVisit(state, visitId) !== undefined,
  );
  useEffect(() => {
    if (isStarted) {
      navigation.dispatch(state => {
        const routes = state.routes.filter(({ key }) => key !== routeKey);
        const index = routes.length - 1;
        return CommonActions.reset({ ...state, routes, index });
      });
    }
  }, [isStarted, navigation, routeKey]);
}

/** All stores, nearest first. `lastPosition`, which may be null, serves until there is a new fix. */
export function ChooseStoreScreen({ navigation, route }) {
  const today = useSelector(selectToday);
  const stores = useFocusedSelector(selectStores);
  const visits = useFocusedSelector(selectOwnVisits);
  const openVisit = useOpenVisit();
  const [newVisitId, setNewVisitId] = useState(null);
  const fix = useGrantedPosition();
  const position = fix.position ?? route.params.lastPosition;
  const sortedStores = useMemo(
    () => sortStoresByDistance(stores, position),
    [stores, position],
  );
  const routeVisits = useMemo(
    () => indexRouteVisitsByStore(visits, today),
    [visits, today],
  );
  useCloseAfterCheckIn(navigation, route.key, newVisitId);

  const orderText = position ? 'Nearest first' : 'A to Z';

  function openStore({ id }) {
    if (routeVisits.has(id)) {
      openVisit(routeVisits.get(id));
      return;
    }
    const visitId = uuid.v4();
    setNewVisitId(visitId);
    navigation.navigate('StoreVisit', { visitId, unplannedStoreId: id });
  }

  return (
    <RecordListScreen
      {...STORE_SEARCH}
      title="Visit a store"
      scope={orderText}
      orderKey={orderText}
      noun="store"
      records={sortedStores}
      note={
        !position && (
          <PositionNote status={fix.status} onRetry={fix.refreshPosition} />
        )
      }
      renderRow={store => (
        <NearbyStoreRow
          store={store}
          position={position}
          routeVisit={routeVisits.get(store.id)}
          onPress={() => openStore(store)}
        />
      )}
      emptyState={{
        icon: 'storefront-outline',
        title: 'No stores yet',
        message: 'Stores appear here as soon as your supervisor adds them.',
      }}
    />
  );
}
