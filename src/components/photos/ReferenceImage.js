import { useNavigation } from '@react-navigation/native';
import { PhotoTile } from './PhotoTile';

/** The reference image `imageKey` of the item `name`, which opens in the viewer. */
export function ReferenceImage({ imageKey, name, ...props }) {
  const navigation = useNavigation();
  const photo = { id: imageKey, label: name };
  return (
    <PhotoTile
      {...props}
      photo={photo}
      label={`Reference image, ${name}`}
      onPress={() =>
        navigation.navigate('PhotoViewer', { photos: [photo], index: 0 })
      }
    />
  );
}
