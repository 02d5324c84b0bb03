import { StyleSheet, View } from 'react-native';
import {
  formatCount,
  formatNumber,
  formatPointChange,
  roundToTenth,
} from '../../domain/formatting';
import { tones } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Chip } from './Chip';

const DIRECTIONS = {
  '-1': { icon: 'arrow-down', tone: 'danger' },
  0: { icon: 'equal', tone: 'neutral' },
  1: { icon: 'arrow-up', tone: 'success' },
};

/** A score's `change` in points, or nothing for null; a `suffix` such as "on last visit" makes it a chip. */
export function PointChange({ change, suffix }) {
  if (change === null || change === undefined) {
    return null;
  }
  const magnitude = Math.abs(roundToTenth(change));
  const { icon, tone } = DIRECTIONS[Math.sign(roundToTenth(change))];
  const label = [formatPointChange(change), suffix].filter(Boolean).join(' ');
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {suffix ? (
        <Chip
          tone={tone}
          icon={icon}
          label={`${formatCount(magnitude, 'point')} ${suffix}`}
        />
      ) : (
        <>
          <Icon name={icon} size={14} color={tones[tone].color} />
          <Text variant="captionStrong" color={tones[tone].color}>
            {formatNumber(magnitude)}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
