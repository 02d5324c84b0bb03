import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { formatNumber, formatPercent } from '../../domain/formatting';
import { spacing } from '../../theme';
import { Text } from '../base/Text';
import { Card } from '../layout/Card';
import { useDocumentSelector } from './VisitContext';

/** The live score of `summarize(visitDocument)`, over a line such as "3 of 8 `progressLabel`". */
export function ComplianceCard({ title, progressLabel, summarize }) {
  const { answeredCount, expectedCount, compliancePct } = useDocumentSelector(
    summarize,
    shallowEqual,
  );
  const score = compliancePct === null ? '–' : formatPercent(compliancePct);
  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption">
          {`${formatNumber(answeredCount)} of ${formatNumber(expectedCount)} ${progressLabel}`}
        </Text>
      </View>
      <Text variant="pageTitle">{score}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
});
