import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../../components';
import { PhotoScreen } from '../../../components/photos/PhotoScreen';
import { SaveFailureBanner } from '../../../components/sync/SaveFailureBanner';
import { useDocumentSelector, useVisitId } from '../../../components/tasks';
import { formatCategory } from '../../../domain/labels';
import {
  getMarkerOverlay,
  listProductKinds,
  OTHER_BRANDS,
} from '../../../domain/markerOverlay';
import { COMPACT_FONT_SCALE, spacing } from '../../../theme';
import { ZoomablePhoto } from '../../photoViewer/components/ZoomablePhoto';
import { useMarkerEdits } from '../useMarkerEdits';
import { KindPicker } from './KindPicker';
import { ShareFooter } from './ShareFooter';
import { ToolButton } from './ToolButton';

function PhotoSwitcher({ photos, photo, onShowPhoto }) {
  const index = photos.indexOf(photo);
  const renderStepButton = (step, icon, label) => (
    <IconButton
      icon={icon}
      label={label}
      color="onPhoto"
      isDisabled={!photos[index + step]}
      onPress={() => onShowPhoto(photos[index + step].id)}
    />
  );
  return (
    <View style={styles.switcher}>
      {renderStepButton(-1, 'chevron-left', 'Previous photo')}
      <Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {`Photo ${index + 1} of ${photos.length}`}
      </Text>
      {renderStepButton(1, 'chevron-right', 'Next photo')}
    </View>
  );
}

/** Places and erases the markers of `photo`, one of a category's labelled `photos`. */
export function MarkerEditor({ photos, photo, onShowPhoto, onAddPhoto }) {
  const category = photo.ownerKey;
  const visitId = useVisitId();
  const productKinds = useDocumentSelector(({ configSnapshot }) =>
    listProductKinds(configSnapshot, category),
  );
  const kinds = useMemo(() => [OTHER_BRANDS, ...productKinds], [productKinds]);
  const overlay = useDocumentSelector(visitDocument =>
    getMarkerOverlay(visitDocument, photo),
  );
  const [kind, setKind] = useState(
    () => kinds.find(({ isOwnBrand }) => isOwnBrand) ?? kinds[0],
  );
  const [isErasing, setIsErasing] = useState(false);
  const { mark, erase, undo, hasHistory } = useMarkerEdits(photo, onShowPhoto);

  const selectKind = useCallback(nextKind => {
    setKind(nextKind);
    setIsErasing(false);
  }, []);

  return (
    <PhotoScreen
      title={formatCategory(category)}
      action={{
        icon: 'camera-plus-outline',
        label: 'Add a photo',
        onPress: onAddPhoto,
      }}
      footer={
        <>
          <KindPicker
            category={category}
            kinds={kinds}
            value={isErasing ? null : kind}
            onChange={selectKind}
          />
          <ShareFooter category={category} />
        </>
      }
    >
      <SaveFailureBanner visitId={visitId} />
      {photos.length > 1 && (
        <PhotoSwitcher
          photos={photos}
          photo={photo}
          onShowPhoto={onShowPhoto}
        />
      )}
      <Text
        aria-live="polite"
        variant="caption"
        color="onPhotoSecondary"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        accessibilityHint="To count without the photo, close it and use each product’s plus and minus buttons."
        style={styles.instruction}
      >
        {isErasing
          ? 'Tap a marker to remove it'
          : `Tap each facing of ${kind.name}`}
      </Text>
      <ZoomablePhoto
        key={photo.id}
        photo={photo}
        markers={overlay?.markers}
        onTap={isErasing ? erase : position => mark(kind.productId, position)}
        tools={
          <View style={styles.tools}>
            <ToolButton
              icon="undo"
              title="Undo"
              isDisabled={!hasHistory && !overlay}
              onPress={undo}
            />
            <ToolButton
              icon="eraser"
              title="Erase"
              isOn={isErasing}
              isDisabled={!overlay && !isErasing}
              onPress={() => setIsErasing(!isErasing)}
            />
          </View>
        }
      />
    </PhotoScreen>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  instruction: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  tools: { flexDirection: 'row', flexShrink: 1, gap: spacing.sm },
});
