import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { getMarkerOverlay } from '../../domain/markerOverlay';
import { describePhotoOwner } from '../../domain/photos';
import { listPhotos } from '../../domain/visitDocument';
import { useFocusedSelector } from '../../store/useFocusedSelector';
import {
  selectIsVisitEditable,
  selectVisitDocument,
} from '../../store/visitSelectors';
import { TakePhotoTile } from '../display/TakePhotoTile';
import { PhotoStrip } from './PhotoStrip';

/**
 * The photos of `owner`, `{ ownerType, ownerId?, ownerKey? }`, and "Take photo" while the visit
 * is editable. `instruction` replaces the camera's default for the owner type.
 */
export function VisitPhotoStrip({ visitId, owner, instruction, isDanger }) {
  const navigation = useNavigation();
  const isEditable = useSelector(state =>
    selectIsVisitEditable(state, visitId),
  );
  const label = useSelector(state =>
    describePhotoOwner(owner, selectVisitDocument(state, visitId)),
  );
  const photos = useSelector(state => {
    const visitDocument = selectVisitDocument(state, visitId);
    return visitDocument ? listPhotos(visitDocument, owner) : [];
  }, shallowEqual);
  const overlays = useFocusedSelector(
    state =>
      photos.map(photo =>
        getMarkerOverlay(selectVisitDocument(state, visitId), photo),
      ),
    shallowEqual,
  );

  const openCamera = () => {
    Keyboard.dismiss();
    navigation.navigate('Camera', {
      visitId,
      owner,
      title: label,
      instruction,
    });
  };

  return (
    <PhotoStrip
      photos={photos.map((photo, index) => ({
        ...photo,
        label,
        overlay: overlays[index],
      }))}
      visitId={visitId}
    >
      {isEditable && (
        <TakePhotoTile
          label={`Take photo, ${label}`}
          isDanger={isDanger}
          onPress={openCamera}
        />
      )}
    </PhotoStrip>
  );
}
