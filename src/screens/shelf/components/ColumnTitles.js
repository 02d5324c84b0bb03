import { StyleSheet, View } from 'react-native';
import { SectionTitle, Text } from '../../../components';

export function ColumnTitles() {
  return (
    <View style={styles.titles}>
      <SectionTitle
        title="Products"
        right={
          <View aria-hidden style={styles.columns}>
            <Text variant="captionStrong" allowFontScaling={false}>
              Facings
            </Text>
            <Text variant="captionStrong" allowFontScaling={false}>
              Available
            </Text>
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { marginTop: 10 },
  columns: { flexDirection: 'row', gap: 42, paddingRight: 4 },
});
