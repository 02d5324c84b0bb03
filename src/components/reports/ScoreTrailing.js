import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../domain/formatting';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

/** The end of a pressable row: the overall score in `scores`, if there is one, and a chevron. */
export function ScoreTrailing({ scores }) {
  const score = scores?.overallScorePct ?? null;
  return (
    <View style={styles.row}>
      {score !== null && <Text variant="value">{formatPercent(score)}</Text>}
      <Icon name="chevron-right" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -6 },
});
