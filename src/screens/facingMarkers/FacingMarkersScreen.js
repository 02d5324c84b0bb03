import { useLayoutEffect, useMemo, useState } from 'react';
import { EmptyState, Screen, ScrollBody } from '../../components';
import { TaskProvider, useDocumentSelector } from '../../components/tasks';
import { VisitHeader } from '../../components/tasks/VisitHeader';
import { formatCategory } from '../../domain/labels';
import { formatPhotoLabel } from '../../domain/photos';
import { listPhotos } from '../../domain/visitDocument';
import { MarkerEditor } from './components/MarkerEditor';

function CategoryPhotos({ navigation, visitId, category, initialPhotoId }) {
  const visitPhotos = useDocumentSelector(({ photos }) => photos);
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const label = formatPhotoLabel('shelf', category);
  const owner = useMemo(
    () => ({ ownerType: 'shelf', ownerKey: category }),
    [category],
  );
  const photos = useMemo(
    () =>
      listPhotos({ photos: visitPhotos }, owner).map(photo => ({
        ...photo,
        label,
      })),
    [visitPhotos, owner, label],
  );

  function openCamera() {
    setPhotoId(undefined);
    navigation.navigate('Camera', {
      visitId,
      owner,
      title: label,
      instruction:
        photos.length > 0
          ? 'Show the next part of the shelf. Mark each facing on one photo only.'
          : undefined,
    });
  }

  if (photos.length === 0) {
    return (
      <Screen header={<VisitHeader title="Count on a photo" />}>
        <ScrollBody>
          <EmptyState
            icon="gesture-tap"
            title={`Take a photo of ${formatCategory(category)}`}
            message="Then pick a product and tap each of its facings. The counts and the total fill in as you tap."
            action={{
              title: 'Take photo',
              icon: 'camera-plus-outline',
              onPress: openCamera,
            }}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <MarkerEditor
      photos={photos}
      photo={photos.find(({ id }) => id === photoId) ?? photos.at(-1)}
      onShowPhoto={setPhotoId}
      onAddPhoto={openCamera}
    />
  );
}

/** Counts the facings of `category` on its shelf photos, from `photoId` or else the newest. */
export function FacingMarkersScreen({ navigation, route }) {
  const { visitId, category, photoId } = route.params;
  // On iOS, a pan from the photo's left edge would close the screen.
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );
  return (
    <TaskProvider visitId={visitId}>
      <CategoryPhotos
        navigation={navigation}
        visitId={visitId}
        category={category}
        initialPhotoId={photoId}
      />
    </TaskProvider>
  );
}
