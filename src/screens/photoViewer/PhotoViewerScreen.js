import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  IconButton,
  showSaveFailure,
  useConfirm,
} from '../../components';
import { PhotoScreen } from '../../components/photos/PhotoScreen';
import {
  describeMarkerRemoval,
  getMarkerOverlay,
} from '../../domain/markerOverlay';
import { removeVisitPhoto } from '../../store/captureThunks';
import {
  selectIsVisitEditable,
  selectVisitDocument,
} from '../../store/visitSelectors';
import { createThemedStyles, spacing } from '../../theme';
import { MarkerLegend } from './components/MarkerLegend';
import { PhotoCaption } from './components/PhotoCaption';
import { ZoomablePhoto } from './components/ZoomablePhoto';

/**
 * Shows `photos[index]`. A photo has an `id` and a `label`; a visit's also has `takenAt`, `lat` and
 * `lng`, and a report's `state` and `urls`. One with markers has an `overlay`. With `visitId` of an
 * editable visit, it can be deleted, and a shelf photo can be marked.
 */
export function PhotoViewerScreen({ navigation, route }) {
  const { photos, index, visitId } = route.params;
  const styles = useStyles();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const editableDocument = useSelector(state =>
    selectIsVisitEditable(state, visitId)
      ? selectVisitDocument(state, visitId)
      : null,
  );
  const [areMarkersShown, setAreMarkersShown] = useState(true);
  const photo = photos[index];
  // Deleting a photo can change the counts of the others.
  const overlay = editableDocument
    ? getMarkerOverlay(editableDocument, photo)
    : photo.overlay;

  function movePhotoIndex(step) {
    if (photos[index + step]) {
      navigation.setParams({ index: index + step });
    }
  }

  async function deletePhoto() {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message:
        `This “${photo.label}” photo will be removed from this visit. ${describeMarkerRemoval(editableDocument, photo)}`.trim(),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    dispatch(removeVisitPhoto(visitId, photo.id)).catch(showSaveFailure);
    if (photos.length === 1) {
      navigation.goBack();
    } else {
      navigation.setParams({
        photos: photos.filter(({ id }) => id !== photo.id),
        index: Math.min(index, photos.length - 2),
      });
    }
  }

  const renderStepButton = (step, icon, label) =>
    photos.length > 1 && (
      <IconButton
        icon={icon}
        label={label}
        size={28}
        color="onPhoto"
        isDisabled={!photos[index + step]}
        onPress={() => movePhotoIndex(step)}
        style={styles.stepButton}
      />
    );

  return (
    <PhotoScreen
      title={
        photo.takenAt
          ? `Photo ${index + 1} of ${photos.length}`
          : 'Reference image'
      }
      action={
        editableDocument && {
          icon: 'trash-can-outline',
          label: 'Delete photo',
          onPress: deletePhoto,
        }
      }
      footer={
        <>
          {overlay && (
            <MarkerLegend
              overlay={overlay}
              areMarkersShown={areMarkersShown}
              onToggleMarkers={() => setAreMarkersShown(!areMarkersShown)}
            />
          )}
          <View style={styles.footer}>
            {renderStepButton(-1, 'chevron-left', 'Previous photo')}
            <PhotoCaption photo={photo} />
            {renderStepButton(1, 'chevron-right', 'Next photo')}
          </View>
          {editableDocument && photo.ownerType === 'shelf' && (
            <Button
              icon="gesture-tap"
              title={overlay ? 'Edit markers' : 'Count on this photo'}
              onPress={() =>
                navigation.replace('FacingMarkers', {
                  visitId,
                  category: photo.ownerKey,
                  photoId: photo.id,
                })
              }
            />
          )}
        </>
      }
    >
      <ZoomablePhoto
        key={photo.id}
        photo={photo}
        markers={areMarkersShown ? overlay?.markers : undefined}
        onSwipe={movePhotoIndex}
      />
    </PhotoScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  stepButton: { backgroundColor: colors.headerControl },
}));
