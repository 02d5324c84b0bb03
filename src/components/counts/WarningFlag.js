import { StyleSheet } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { Touchable } from '../base/Touchable';
import { Chip } from '../display/Chip';

/** A red chip that gives a haptic when tapped. It is neutral while `isPending` further digits. */
export function WarningFlag({ label, isPending }) {
  const { haptics } = useServices();
  return (
    <Touchable
      aria-label={label}
      onPress={() => haptics.triggerWarning()}
      hitSlop={10}
      style={styles.flag}
    >
      <Chip
        label={label}
        tone={isPending ? 'neutral' : 'danger'}
        icon={isPending ? 'arrow-down' : 'alert'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  flag: { alignSelf: 'flex-start', maxWidth: '100%' },
});
