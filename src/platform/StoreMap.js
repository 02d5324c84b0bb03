import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { useTheme } from '../theme';

const METERS_PER_LATITUDE_DEGREE = 111320;
// The map's shorter side spans this many geofence radii.
const VISIBLE_RADIUS_COUNT = 3;
const FILL_ALPHA_HEX = '29';

/** A view-only map of the store's pin and geofence. Touches pass through it, so its page scrolls. */
export function StoreMap({ style, lat, lng, geofenceM, title }) {
  const { colors, mode } = useTheme();
  const center = { latitude: lat, longitude: lng };
  const latitudeDelta =
    (geofenceM * VISIBLE_RADIUS_COUNT) / METERS_PER_LATITUDE_DEGREE;

  return (
    <View
      accessible
      role="img"
      aria-label={`Map of ${title}`}
      style={[styles.frame, style]}
    >
      <MapView
        style={StyleSheet.absoluteFill}
        region={{ ...center, latitudeDelta, longitudeDelta: latitudeDelta }}
        userInterfaceStyle={mode}
        toolbarEnabled={false}
      >
        <Circle
          center={center}
          radius={geofenceM}
          strokeColor={colors.primary}
          fillColor={`${colors.primary}${FILL_ALPHA_HEX}`}
        />
        <Marker coordinate={center} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
