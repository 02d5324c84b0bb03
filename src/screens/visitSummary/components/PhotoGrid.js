import { useWindowDimensions } from 'react-native';
import { PhotoStrip, SectionTitle } from '../../../components';
import { formatCount } from '../../../domain/formatting';
import { labelPhotos } from '../../../domain/photos';
import { spacing } from '../../../theme';

const MINIMUM_TILE_WIDTH = 80;
const TILE_HEIGHT = 76;

/** All photos of a visit, in columns that fill the width of a ScrollBody. */
export function PhotoGrid({ visitDocument }) {
  const { photos } = visitDocument;
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg + spacing.sm;
  const columnCount = Math.floor(rowWidth / (MINIMUM_TILE_WIDTH + spacing.sm));
  const width = Math.floor(rowWidth / columnCount) - spacing.sm;
  if (photos.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={formatCount(photos.length, 'photo')} />
      <PhotoStrip
        photos={labelPhotos(photos, visitDocument)}
        tileStyle={{ width, height: TILE_HEIGHT }}
      />
    </>
  );
}
