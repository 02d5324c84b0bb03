import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DialogRow, SystemDialog, useSystemColors } from './SystemDialog';

/** A `combobox` named `label` that opens a dialog with one `menuitem` per option. */
export function OptionPicker({
  label,
  value,
  options,
  placeholder,
  isDisabled,
  onChange,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const colors = useSystemColors();
  const selectedOption = options.find(option => option.value === value);
  const color = selectedOption ? colors.text : colors.hint;

  function selectOption(option) {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <Pressable
        role="combobox"
        aria-label={label}
        disabled={isDisabled}
        style={styles.control}
        onPress={() => setIsOpen(true)}
      >
        <Text numberOfLines={1} style={[styles.value, { color }]}>
          {selectedOption?.label ?? placeholder}
        </Text>
        <Svg width={10} height={5}>
          <Path d="M0 0h10L5 5Z" fill={colors.hint} />
        </Svg>
      </Pressable>
      {isOpen && (
        <SystemDialog title={label} onClose={() => setIsOpen(false)}>
          <ScrollView>
            {options.map(option => (
              <DialogRow
                key={option.value}
                role="menuitem"
                label={option.label}
                onPress={() => selectOption(option)}
              />
            ))}
          </ScrollView>
        </SystemDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 12,
  },
  value: { flex: 1, fontSize: 16 },
});
