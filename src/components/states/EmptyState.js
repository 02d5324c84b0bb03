import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones, useTheme } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';

/** An icon, a `title`, a `message` and the next `action` and `secondaryAction` (Button props), centered in a scrolling body. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  tone = 'info',
}) {
  const { colors } = useTheme();
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={styles.state}>
      <View
        style={[
          styles.circle,
          { backgroundColor: colors[tones[tone].background] },
        ]}
      >
        <Icon name={icon} size={40} color={tones[tone].color} />
      </View>
      <Text variant="header" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action ? <Button {...action} style={styles.action} /> : null}
      {secondaryAction ? <Button variant="text" {...secondaryAction} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  circle: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
  action: { minWidth: 160, marginTop: spacing.md },
});
