import { StyleSheet } from 'react-native';
import { SCORE_LABELS } from '../../domain/labels';
import { SCORE_KEYS } from '../../domain/scoring';
import { spacing } from '../../theme';
import { ScoreBar } from '../charts/ScoreBar';
import { Card } from '../layout/Card';

/** A card with the six `scores` against their `targets`. */
export function ScoreBars({ scores, targets }) {
  return (
    <Card style={styles.card}>
      {SCORE_KEYS.map(key => (
        <ScoreBar
          key={key}
          label={SCORE_LABELS[key].label}
          value={scores[key]}
          target={targets[key]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
