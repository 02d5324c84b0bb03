import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { PhotoTile } from './PhotoTile';

/**
 * Wrapping thumbnails that open the viewer, followed by `children`. `photos` are a visit's or a
 * report's, from `labelPhotos`. With `visitId`, the viewer can delete them while it is editable.
 */
export function PhotoStrip({ photos, visitId, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.strip}>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          label={`Photo ${index + 1} of ${photos.length}, ${photo.label}`}
          onPress={() =>
            navigation.navigate('PhotoViewer', { photos, index, visitId })
          }
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
