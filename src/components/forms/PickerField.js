import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { IconButton } from '../controls/IconButton';
import { Field } from './Field';
import { InputFrame } from './InputFrame';

/** A Field that shows the chosen `text` and opens the picker in `children`; `onClear` adds a clear button. */
export function PickerField({
  label,
  isRequired,
  hint,
  error,
  style,
  text,
  placeholder,
  icon,
  isDisabled = false,
  onPress,
  onClear,
  children,
}) {
  return (
    <Field
      label={label}
      isRequired={isRequired}
      hint={hint}
      error={error}
      style={style}
    >
      <InputFrame isDanger={Boolean(error)} isDisabled={isDisabled}>
        <Touchable
          aria-label={`${label}: ${text || placeholder}`}
          accessibilityHint={error || hint}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.button}
        >
          <Text
            color={text ? 'text' : 'textSecondary'}
            numberOfLines={2}
            style={styles.text}
          >
            {text || placeholder}
          </Text>
          <Icon name={icon} size={22} />
        </Touchable>
        {onClear && text && !isDisabled ? (
          <IconButton
            icon="close-circle"
            size={20}
            label={`Clear ${label}`}
            onPress={onClear}
          />
        ) : null}
        {children}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, fontSize: 16 },
});
