import { View } from 'react-native';
import { formatNumberInput, MAX_COUNT } from '../../domain/numberInput';
import { createThemedStyles, radius, sizes } from '../../theme';
import { Icon } from '../base/Icon';
import { Input } from '../base/Input';
import { Touchable } from '../base/Touchable';
import { useNumberDraft } from './useNumberDraft';

const DIGIT_WIDTH = 14;

function StepButton({ icon, label, isDisabled, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={styles.circle}>
        <Icon name={icon} size={20} color="primary" />
      </View>
    </Touchable>
  );
}

/**
 * A typeable count between minus and plus; from a null `value`, minus gives 0 and plus gives 1.
 * A step goes to `onStep` when that is given, else to `onChange`.
 */
export function Stepper({ isDanger = false, ...props }) {
  const {
    label,
    value = null,
    onChange,
    onStep = onChange,
    isDisabled,
  } = props;
  const styles = useStyles();
  const { inputProps, isFocused, isInvalid, clearDraft } =
    useNumberDraft(props);
  const hasDanger = isDanger || isInvalid;
  const digitCount = Math.min(
    inputProps.value.length,
    formatNumberInput(MAX_COUNT).length,
  );

  const stepTo = count => {
    clearDraft();
    onStep(count);
  };

  return (
    <View style={styles.stepper}>
      <StepButton
        icon="minus"
        label={`Decrease ${label}`}
        isDisabled={isDisabled || value === 0}
        onPress={() => stepTo(value === null ? 0 : value - 1)}
      />
      <Input
        {...inputProps}
        aria-invalid={hasDanger}
        style={[
          styles.input,
          inputProps.value === '' && styles.blank,
          isFocused && styles.focused,
          hasDanger && styles.danger,
          { width: Math.max(sizes.touchTarget, digitCount * DIGIT_WIDTH) },
        ]}
      />
      <StepButton
        icon="plus"
        label={`Increase ${label}`}
        isDisabled={isDisabled || value >= MAX_COUNT}
        onPress={() => stepTo((value ?? 0) + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -4 },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 4 },
  disabled: { opacity: 0.45 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.infoBackground,
  },
  input: {
    height: sizes.touchTarget,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: 'transparent',
    fontSize: 18,
    fontWeight: '700',
    textAlign: 'center',
  },
  blank: { borderWidth: 1, borderColor: colors.border },
  focused: { borderWidth: 2, borderColor: colors.primary },
  danger: { color: colors.danger },
}));
