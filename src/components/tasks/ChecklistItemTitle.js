import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../base/Text';
import { ReferenceImage } from '../photos/ReferenceImage';

/** A planogram item's or POP material's `name` and last answer, beside its reference image. */
export function ChecklistItemTitle({ name, imageKey, previousAnswer }) {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="rowTitle">{name}</Text>
        {previousAnswer && (
          <Text variant="caption">Last visit: {previousAnswer}</Text>
        )}
      </View>
      {imageKey && (
        <ReferenceImage imageKey={imageKey} name={name} style={styles.image} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  image: { width: 92, height: 69 },
});
