import {
  Avatar,
  Chip,
  ChipRow,
  ListRow,
  VisitStatusChip,
} from '../../../components';
import { formatDistance } from '../../../domain/formatting';
import { getStoreDistanceM } from '../../../domain/geofence';

function describeDistance(store, position) {
  if (!position) {
    return undefined;
  }
  const distanceM = getStoreDistanceM(store, position);
  return distanceM === null ? 'No position' : formatDistance(distanceM);
}

/** A store with its distance from `position`, and its `routeVisit` if it is on the route. */
export function NearbyStoreRow({ store, position, routeVisit, onPress }) {
  return (
    <ListRow
      leading={<Avatar name={store.name} />}
      title={store.name}
      subtitle={[store.code, store.address].filter(Boolean).join(' · ')}
      trailing={describeDistance(store, position)}
      onPress={onPress}
    >
      {routeVisit && (
        <ChipRow>
          {routeVisit.status === 'planned' ? (
            <Chip tone="info" icon="map-marker-path" label="On your route" />
          ) : (
            <VisitStatusChip visit={routeVisit} />
          )}
        </ChipRow>
      )}
    </ListRow>
  );
}
