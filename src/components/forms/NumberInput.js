import { createThemedStyles, sizes, spacing } from '../../theme';
import { Input } from '../base/Input';
import { InputFrame } from './InputFrame';
import { useNumberDraft } from './useNumberDraft';

/** A compact number input for a table row; it also takes the props of `useNumberDraft`. */
export function NumberInput({
  isDanger = false,
  align = 'right',
  width = 104,
  ...props
}) {
  const styles = useStyles();
  const { inputProps, isFocused, isInvalid } = useNumberDraft(props);
  const hasDanger = isDanger || isInvalid;
  return (
    <InputFrame
      isFocused={isFocused}
      isDanger={hasDanger}
      isDisabled={props.isDisabled}
      style={{ width }}
    >
      <Input
        {...inputProps}
        aria-invalid={hasDanger}
        style={[styles.input, hasDanger && styles.danger, { textAlign: align }]}
      />
    </InputFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: {
    flex: 1,
    height: sizes.input,
    paddingHorizontal: spacing.md,
    fontSize: 18,
    fontWeight: '500',
  },
  danger: { color: colors.danger },
}));
