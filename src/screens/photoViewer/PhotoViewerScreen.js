import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton, showSaveFailure, useConfirm } from '../../components';
import { PhotoScreen } from '../../components/photos/PhotoScreen';
import { removeVisitPhoto } from '../../store/captureThunks';
import { selectIsVisitEditable } from '../../store/visitSelectors';
import { createThemedStyles, spacing } from '../../theme';
import { FullPhoto } from './components/FullPhoto';
import { PhotoCaption } from './components/PhotoCaption';
import { ZoomView } from './components/ZoomView';

/**
 * Shows `photos[index]`. A photo has an `id` and a `label`; a visit's also has `takenAt`, `lat` and
 * `lng`, and a report's `state` and `urls`. With `visitId` of an editable visit, it can be deleted.
 */
export function PhotoViewerScreen({ navigation, route }) {
  const { photos, index, visitId } = route.params;
  const styles = useStyles();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const canDelete = useSelector(state => selectIsVisitEditable(state, visitId));
  const photo = photos[index];

  function movePhotoIndex(step) {
    if (photos[index + step]) {
      navigation.setParams({ index: index + step });
    }
  }

  async function deletePhoto() {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message: `“${photo.label}” will be removed from this visit.`,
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
        canDelete && {
          icon: 'trash-can-outline',
          label: 'Delete photo',
          onPress: deletePhoto,
        }
      }
      footer={
        <View style={styles.footer}>
          {renderStepButton(-1, 'chevron-left', 'Previous photo')}
          <PhotoCaption photo={photo} />
          {renderStepButton(1, 'chevron-right', 'Next photo')}
        </View>
      }
    >
      <ZoomView key={photo.id} onSwipe={movePhotoIndex}>
        <FullPhoto photo={photo} />
      </ZoomView>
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
