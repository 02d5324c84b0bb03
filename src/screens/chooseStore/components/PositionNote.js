import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, useLocationPermission } from '../../../components';
import { spacing } from '../../../theme';

/** Says why the stores are not sorted by distance. `status` is that of `useGrantedPosition`. */
export function PositionNote({ status, onRetry }) {
  const [isRetrying, setIsRetrying] = useState(false);
  const requestPermission = useLocationPermission(
    'Allow location to see nearby stores',
  );

  async function retry() {
    setIsRetrying(true);
    await onRetry();
    setIsRetrying(false);
  }

  async function allowLocation() {
    if (await requestPermission()) {
      await retry();
    }
  }

  const banners = {
    locating: {
      icon: 'crosshairs-gps',
      title: 'Finding your location…',
      message: 'The nearest stores will come first.',
    },
    forbidden: {
      icon: 'map-marker-off-outline',
      title: 'Location is off',
      message: 'Allow it to see the nearest stores first.',
      trailing: 'Allow',
      onPress: allowLocation,
    },
    finished: {
      tone: 'warning',
      icon: 'map-marker-question-outline',
      title: 'Your location wasn’t found',
      message: 'Search for the store, or try near a window.',
      trailing: 'Retry',
      onPress: retry,
    },
  };
  return (
    <View style={styles.note}>
      <Banner {...banners[isRetrying ? 'locating' : status]} />
    </View>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: spacing.md } });
