import { StyleSheet, useColorScheme, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const COLORS = {
  light: { land: '#ECEAE4', road: '#FFFFFF', park: '#CBE6C4', main: '#FBE3A1' },
  dark: { land: '#232B36', road: '#3A4554', park: '#22402E', main: '#5C5537' },
};
const METERS_PER_UNIT = 2.5;
const STREET_OFFSETS = [-330, -255, -190, -115, -45, 25, 100, 165, 240, 315];
const STREETS_PATH = STREET_OFFSETS.map(
  offset => `M${offset} -400V400M-400 ${offset}H400`,
).join('');
const PIN_PATH = 'M0 0C-4-8-12-14-12-23a12 12 0 0 1 24 0C12-14 4-8 0 0Z';

/** Draws an invented street grid around the store, with its pin and geofence. */
export function StoreMap({ style, lat, lng, geofenceM, title }) {
  const colors = COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const gridAngle = Math.round((lat + lng) * 10000) % 90;

  return (
    <View style={[styles.map, style]} role="img" aria-label={`Map of ${title}`}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="-180 -90 360 180"
        preserveAspectRatio="xMidYMid slice"
      >
        <G transform={`rotate(${gridAngle})`}>
          <Rect x={-400} y={-400} width={800} height={800} fill={colors.land} />
          <Rect x={100} y={-45} width={65} height={70} fill={colors.park} />
          <Rect x={-190} y={25} width={75} height={75} fill={colors.park} />
          <Path d={STREETS_PATH} stroke={colors.road} strokeWidth={7} />
          <Path d="M-400 25H400" stroke={colors.main} strokeWidth={11} />
        </G>
        <Circle
          r={geofenceM / METERS_PER_UNIT}
          fill="#2F80D0"
          fillOpacity={0.16}
          stroke="#2F80D0"
          strokeWidth={1.5}
        />
        <Path d={PIN_PATH} fill="#E0392B" />
        <Circle cy={-23} r={4.5} fill="#FFFFFF" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
});
