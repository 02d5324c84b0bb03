import { View } from 'react-native';
import { createThemedStyles, radius, sizes } from '../../theme';
import { Touchable } from '../base/Touchable';

/** An on/off switch; `label` is its accessible name and is not drawn. */
export function Switch({ label, value, onChange, isDisabled = false }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { width: 46, height: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  track: {
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.switchOn },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.switchThumb,
  },
}));
