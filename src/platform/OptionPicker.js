import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { BottomSheet, Button, Icon, Text, Touchable } from '../components';
import { sizes, spacing, useTheme } from '../theme';

// Each item's value is its index in `options`.
const NO_SELECTION_INDEX = -1;

const renderItems = (options, color) =>
  options.map((option, index) => (
    <Picker.Item key={index} label={option.label} value={index} color={color} />
  ));

function AndroidOptionPicker({
  label,
  options,
  placeholder = '',
  isDisabled,
  selectedIndex,
  onSelectIndex,
}) {
  const { colors } = useTheme();
  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!isDisabled}
      dropdownIconColor={colors.textSecondary}
      selectedValue={selectedIndex}
      onValueChange={onSelectIndex}
      style={styles.fill}
    >
      <Picker.Item
        label={placeholder}
        value={NO_SELECTION_INDEX}
        enabled={false}
        color={colors.textSecondary}
      />
      {renderItems(options, isDisabled ? colors.textSecondary : colors.text)}
    </Picker>
  );
}

function IosOptionPicker({
  label,
  options,
  placeholder,
  isDisabled,
  selectedIndex,
  onSelectIndex,
}) {
  const { colors } = useTheme();
  // The wheel's position while the sheet is open, and null while it is closed.
  const [draftIndex, setDraftIndex] = useState(null);
  const selectedOption = options[selectedIndex];
  const text = selectedOption?.label ?? placeholder;

  function confirmDraft() {
    setDraftIndex(null);
    onSelectIndex(draftIndex);
  }

  return (
    <>
      <Touchable
        role="combobox"
        aria-label={label}
        aria-valuetext={text}
        disabled={isDisabled}
        onPress={() => setDraftIndex(selectedOption ? selectedIndex : 0)}
        style={[styles.fill, styles.control]}
      >
        <Text
          color={selectedOption && !isDisabled ? 'text' : 'textSecondary'}
          style={styles.fill}
        >
          {text}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      <BottomSheet
        isOpen={draftIndex !== null}
        title={label}
        onClose={() => setDraftIndex(null)}
        footer={<Button title="Done" onPress={confirmDraft} />}
      >
        <Picker
          accessibilityLabel={label}
          numberOfLines={2}
          selectedValue={draftIndex}
          onValueChange={setDraftIndex}
        >
          {renderItems(options, colors.text)}
        </Picker>
      </BottomSheet>
    </>
  );
}

/** The inside of a single-choice field: a dialog on Android, a wheel in a sheet on iOS. */
export function OptionPicker({ value, options, onChange, ...props }) {
  const selectedIndex = options.findIndex(option => option.value === value);

  function selectIndex(index) {
    if (index !== selectedIndex && options[index]) {
      onChange(options[index].value);
    }
  }

  const PlatformPicker =
    Platform.OS === 'ios' ? IosOptionPicker : AndroidOptionPicker;
  return (
    <PlatformPicker
      {...props}
      options={options}
      selectedIndex={selectedIndex}
      onSelectIndex={selectIndex}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
  },
});
