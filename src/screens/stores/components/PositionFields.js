import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { zStoreInput } from '../../../api/generated/schemas';
import {
  Banner,
  Button,
  EditorField,
  FieldGroup,
  FieldRow,
  NumberField,
} from '../../../components';
import { roundCoordinate } from '../../../domain/catalog';
import { formatDistance } from '../../../domain/formatting';
import { useServices } from '../../../services/ServicesContext';
import { radius } from '../../../theme';
import { useMyLocation } from '../useMyLocation';

const AREA_SCHEMA = zStoreInput.pick({ lat: true, lng: true, geofenceM: true });

function LocationNotice({ status, position, area }) {
  const { permissions } = useServices();
  if (status === 'denied') {
    return (
      <>
        <Banner
          tone="warning"
          title="Location isn’t allowed"
          message="Allow it for Aislemark, or type the coordinates."
        />
        <Button
          variant="text"
          title="Open Settings"
          onPress={() => permissions.openSettings()}
        />
      </>
    );
  }
  if (status === 'noFix') {
    return (
      <Banner
        tone="warning"
        title="Your location wasn’t found"
        message="Check that location is on, and try again near a door or window."
      />
    );
  }
  if (status !== 'found' || roundCoordinate(position.lat) !== area.lat) {
    return null;
  }
  const accuracyText = `Accurate to about ${formatDistance(position.accuracyM)}.`;
  return position.accuracyM > area.geofenceM ? (
    <Banner
      tone="warning"
      title="This location isn’t precise"
      message={`${accuracyText} Try again outside the store.`}
    />
  ) : (
    <Banner tone="success" title="Location found" message={accuracyText} />
  );
}

/** A store's coordinates and check-in radius, with their map. */
export function PositionFields({ editor }) {
  const { isAvailable, StoreMap } = useServices().map;
  const { control, setValue, trigger } = editor.form;
  const [lat, lng, geofenceM] = useWatch({
    control,
    name: ['lat', 'lng', 'geofenceM'],
  });
  const area = { lat, lng, geofenceM };
  const hasArea =
    lat !== null && lng !== null && AREA_SCHEMA.safeParse(area).success;
  const myLocation = useMyLocation(position => {
    setValue('lat', roundCoordinate(position.lat), { shouldDirty: true });
    setValue('lng', roundCoordinate(position.lng), { shouldDirty: true });
    trigger(['lat', 'lng']);
  });
  const isLocating = myLocation.status === 'locating';
  const coordinateProps = { editor, as: NumberField, kind: 'signedDecimal' };

  return (
    <FieldGroup>
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        title={isLocating ? 'Finding your location…' : 'Use my location'}
        isLoading={isLocating}
        onPress={myLocation.requestLocation}
      />
      <LocationNotice {...myLocation} area={area} />
      <FieldRow>
        <EditorField {...coordinateProps} name="lat" label="Latitude" />
        <EditorField {...coordinateProps} name="lng" label="Longitude" />
      </FieldRow>
      <EditorField
        editor={editor}
        as={NumberField}
        kind="count"
        name="geofenceM"
        label="Check-in radius"
        unit="m"
        hint={
          lat === null
            ? 'Without a position, check-ins here can’t be verified.'
            : 'A check-in from farther away is flagged.'
        }
        isRequired
      />
      {isAvailable && hasArea && (
        <StoreMap {...area} title="the store" style={styles.map} />
      )}
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  map: { height: 160, borderRadius: radius.input },
});
