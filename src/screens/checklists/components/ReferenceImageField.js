import { StyleSheet, View } from 'react-native';
import {
  Button,
  Field,
  ReferenceImage,
  TakePhotoTile,
} from '../../../components';
import { spacing } from '../../../theme';

/** The reference image with the key `value` of the item `itemName`. `onTakePhoto` opens the camera. */
export function ReferenceImageField({
  value,
  onChange,
  hint,
  itemName,
  onTakePhoto,
}) {
  return (
    <Field label="Reference image" hint={hint}>
      {value ? (
        <>
          <ReferenceImage
            isLarge
            imageKey={value}
            name={itemName}
            style={styles.image}
          />
          <View style={styles.actions}>
            <Button
              variant="text"
              icon="camera-outline"
              title="Replace"
              label="Replace image"
              onPress={onTakePhoto}
            />
            <Button
              variant="dangerText"
              icon="close"
              title="Remove"
              label="Remove image"
              onPress={() => onChange(null)}
            />
          </View>
        </>
      ) : (
        <TakePhotoTile onPress={onTakePhoto} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: 200 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.sm,
  },
});
