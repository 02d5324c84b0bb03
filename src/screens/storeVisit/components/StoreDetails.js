import { StyleSheet, View } from 'react-native';
import {
  IconButton,
  ListRow,
  showToast,
  useGrantedPosition,
  VisitStatusChip,
} from '../../../components';
import { formatDistance } from '../../../domain/formatting';
import { getStoreDistanceM } from '../../../domain/geofence';
import { useServices } from '../../../services/ServicesContext';
import { radius, spacing } from '../../../theme';

function describeLocation(store, position) {
  if (store.lat === null) {
    return 'No map position, so check-in can’t be verified';
  }
  const area = `${formatDistance(store.geofenceM)} check-in area`;
  return position
    ? `${formatDistance(getStoreDistanceM(store, position))} away · ${area}`
    : area;
}

function ContactRow({ store: { contactName, contactPhone } }) {
  const { links } = useServices();

  async function callContact() {
    // Only the number itself is dialed: digits of an extension would corrupt it.
    const [number] = contactPhone.match(/\+?[\d(][\d\s().\-/]*/) ?? [''];
    try {
      await links.openExternalUrl(`tel:${number.replace(/[^\d+]/g, '')}`);
    } catch {
      showToast({
        tone: 'danger',
        title: 'This phone can’t start the call',
        message: `Dial ${contactPhone} from another phone.`,
      });
    }
  }

  return (
    <ListRow
      icon="account-outline"
      title={contactName || 'Store contact'}
      subtitle={contactPhone}
      style={styles.row}
      trailing={
        contactPhone ? (
          <IconButton
            icon="phone"
            color="primary"
            label={`Call ${contactName || 'the store'}`}
            onPress={callContact}
          />
        ) : null
      }
    />
  );
}

/** The store's map, address, distance and contact, and the status of `visit`. */
export function StoreDetails({ store, visit }) {
  const { isAvailable, StoreMap } = useServices().map;
  const { position } = useGrantedPosition();
  return (
    <View style={styles.details}>
      {isAvailable && store.lat !== null && (
        <StoreMap
          lat={store.lat}
          lng={store.lng}
          geofenceM={store.geofenceM}
          title={store.name}
          style={styles.map}
        />
      )}
      <ListRow
        icon="storefront-outline"
        title={store.name}
        subtitle={store.code && `Store code ${store.code}`}
        trailing={<VisitStatusChip visit={visit} />}
        style={styles.row}
      />
      <ListRow
        icon="map-marker-outline"
        title={store.address || 'No address on file'}
        subtitle={describeLocation(store, position)}
        style={styles.row}
      />
      {store.contactName || store.contactPhone ? (
        <ContactRow store={store} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  map: { height: 140, borderRadius: radius.input },
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
