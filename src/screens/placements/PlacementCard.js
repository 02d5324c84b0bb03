import { View } from 'react-native';
import { Card, Chip, ChipRow, Icon, PhotoTile, Text } from '../../components';
import { useDocumentSelector } from '../../components/tasks';
import { formatCount } from '../../domain/formatting';
import { PLACEMENT_TYPE_LABELS } from '../../domain/labels';
import {
  describeMissingParts,
  listPlacementProducts,
} from '../../domain/placements';
import { listPhotos } from '../../domain/visitDocument';
import { createThemedStyles, radius, spacing } from '../../theme';

const PHOTO_SIZE = 72;

/** A placement in the list; `areErrorsShown` turns what it lacks from a warning into an error. */
export function PlacementCard({ placement, areErrorsShown, ...cardProps }) {
  const styles = useStyles();
  const visitDocument = useDocumentSelector(current => current);
  const [photo] = listPhotos(visitDocument, { ownerId: placement.id });
  const problem = describeMissingParts(visitDocument, placement);
  const title = [
    PLACEMENT_TYPE_LABELS[placement.type] ?? 'Placement',
    placement.facings !== null && formatCount(placement.facings, 'facing'),
  ]
    .filter(Boolean)
    .join(' · ');
  const productNames = listPlacementProducts(visitDocument, placement)
    .map(product => product.name)
    .join(', ');

  return (
    <Card
      {...cardProps}
      label={[title, productNames, problem].filter(Boolean).join(', ')}
      style={styles.card}
    >
      {photo ? (
        <PhotoTile photo={photo} label={title} style={styles.photo} />
      ) : (
        <View style={[styles.photo, styles.placeholder]}>
          <Icon name="star-four-points-outline" size={28} color="primary" />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {productNames ? (
          <Text variant="caption" numberOfLines={2}>
            {productNames}
          </Text>
        ) : null}
        {problem && (
          <ChipRow>
            <Chip
              label={problem}
              icon="alert"
              tone={areErrorsShown ? 'danger' : 'warning'}
            />
          </ChipRow>
        )}
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.infoBackground,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
