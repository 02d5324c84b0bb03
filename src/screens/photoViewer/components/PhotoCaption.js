import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components';
import { formatDateTime } from '../../../domain/formatting';
import { formatPhotoPosition } from '../../../domain/photos';
import { COMPACT_FONT_SCALE, spacing } from '../../../theme';

const TEXT_PROPS = {
  align: 'center',
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

function Stamp({ icon, text }) {
  return (
    <View style={styles.stamp}>
      <Icon name={icon} size={16} color="onPhotoSecondary" />
      <Text variant="caption" color="onPhotoSecondary" {...TEXT_PROPS}>
        {text}
      </Text>
    </View>
  );
}

/** What `photo` shows, above its time and position; a reference image has neither. */
export function PhotoCaption({ photo }) {
  return (
    <View aria-live="polite" style={styles.caption}>
      <Text
        variant="rowTitle"
        color="onPhoto"
        numberOfLines={3}
        {...TEXT_PROPS}
      >
        {photo.label}
      </Text>
      {photo.takenAt && (
        <>
          <Stamp icon="clock-outline" text={formatDateTime(photo.takenAt)} />
          <Stamp icon="map-marker-outline" text={formatPhotoPosition(photo)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, alignItems: 'center', gap: spacing.xs },
  stamp: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
