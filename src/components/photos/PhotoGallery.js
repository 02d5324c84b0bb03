import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import { formatCount, formatTime } from '../../domain/formatting';
import { formatPhotoPosition } from '../../domain/photos';
import { COMPACT_FONT_SCALE, spacing } from '../../theme';
import { Text } from '../base/Text';
import { SectionTitle } from '../layout/SectionTitle';
import { PhotoTile } from './PhotoTile';

const TILE_WIDTH = 144;
const TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

/** A titled, horizontally scrolling row of `photos` from `labelPhotos`, each above its stamp. */
export function PhotoGallery({ title, photos }) {
  const navigation = useNavigation();

  const renderPhoto = ({ item: photo, index }) => (
    <View style={styles.item}>
      <PhotoTile
        photo={photo}
        label={`Photo ${index + 1} of ${photos.length}, ${photo.label}`}
        onPress={() => navigation.navigate('PhotoViewer', { photos, index })}
        style={styles.tile}
      />
      <Text variant="chip" {...TEXT_PROPS}>
        {photo.label}
      </Text>
      <Text variant="small" {...TEXT_PROPS}>
        {formatTime(photo.takenAt)}
      </Text>
      <Text variant="small" {...TEXT_PROPS}>
        {formatPhotoPosition(photo)}
      </Text>
    </View>
  );

  return (
    <>
      <SectionTitle
        title={title}
        right={
          <Text variant="caption">{formatCount(photos.length, 'photo')}</Text>
        }
      />
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={photos}
        renderItem={renderPhoto}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  item: { width: TILE_WIDTH },
  tile: { width: TILE_WIDTH, height: 108, marginBottom: spacing.xs },
});
