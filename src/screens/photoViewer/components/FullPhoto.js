import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Icon, Text } from '../../../components';
import {
  PHOTO_NOTICES,
  usePhotoSource,
} from '../../../components/photos/usePhotoSource';
import { selectIsOffline } from '../../../store/deviceSlice';
import { spacing, useTheme } from '../../../theme';

/** `photo` at the size of its parent under `children`, or why it cannot be shown. `onLoad` gets its size. */
export function FullPhoto({ photo, onLoad, children }) {
  const { colors } = useTheme();
  const isOffline = useSelector(selectIsOffline);
  const { uri, notice: sourceNotice, retry } = usePhotoSource(photo);
  const [loadedUri, setLoadedUri] = useState();
  const [failedUri, setFailedUri] = useState();
  const failureNotice = PHOTO_NOTICES[isOffline ? 'offline' : 'failed'];
  const notice = failedUri === uri ? failureNotice : sourceNotice;

  if (notice) {
    return (
      <View style={[styles.frame, styles.notice]}>
        <Icon name={notice.icon} size={40} color="onPhotoSecondary" />
        <Text variant="header" color="onPhoto" align="center">
          {notice.title}
        </Text>
        <Text color="onPhotoSecondary" align="center">
          {notice.message}
        </Text>
        {notice.canRetry && (
          <Button
            title="Retry"
            onPress={() => {
              setFailedUri(undefined);
              retry();
            }}
            style={styles.retry}
          />
        )}
      </View>
    );
  }
  return (
    <View style={styles.frame}>
      {loadedUri !== uri && (
        <ActivityIndicator aria-label="Loading" color={colors.onPhoto} />
      )}
      {uri && (
        <Image
          accessible
          aria-label={photo.label}
          source={{ uri }}
          resizeMode="contain"
          onLoad={({ nativeEvent: { source } }) => {
            setLoadedUri(uri);
            onLoad({ width: source.width, height: source.height });
          }}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  notice: { gap: spacing.sm, padding: spacing.xl },
  retry: { minWidth: 160, marginTop: spacing.md },
});
