import { StyleSheet, View } from 'react-native';
import { Card, Chip, ChipRow, Icon, Text } from '../../components';
import { MISSION_RULE_LABELS } from '../../domain/labels';
import { spacing } from '../../theme';

function Detail({ icon, label, text }) {
  return text ? (
    <View style={styles.detail}>
      <Icon name={icon} size={22} color="primary" />
      <View style={styles.texts}>
        <Text variant="caption">{label}</Text>
        <Text>{text}</Text>
      </View>
    </View>
  ) : null;
}

/** What the supervisor asks for, and why. */
export function MissionBrief({ mission }) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <ChipRow>
          <Chip {...MISSION_RULE_LABELS[mission.rule]} icon="target" />
        </ChipRow>
        <Text role="heading" variant="figure">
          {mission.title}
        </Text>
      </View>
      <Detail icon="chart-line" label="Reason" text={mission.reason} />
      <Detail
        icon="package-variant-closed"
        label="Product"
        text={mission.productName}
      />
      <Detail
        icon="clipboard-check-outline"
        label="What to do"
        text={mission.requiredAction}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { gap: spacing.sm },
  detail: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
