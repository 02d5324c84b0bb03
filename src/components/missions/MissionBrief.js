import { StyleSheet, View } from 'react-native';
import { MISSION_RULE_LABELS } from '../../domain/labels';
import { spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Chip } from '../display/Chip';
import { ChipRow } from '../display/ChipRow';
import { Card } from '../layout/Card';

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

/** What the supervisor asks for, and why. `chip` follows the rule's chip. */
export function MissionBrief({ mission, chip }) {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <ChipRow>
          <Chip {...MISSION_RULE_LABELS[mission.rule]} icon="target" />
          {chip}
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
