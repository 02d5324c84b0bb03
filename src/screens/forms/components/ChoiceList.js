import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { zFormField } from '../../../api/generated/schemas';
import { MAXIMUM_CHOICE_COUNT } from '../../../api/limits';
import {
  Button,
  Field,
  IconButton,
  Input,
  InputFrame,
} from '../../../components';
import { addChoice } from '../../../domain/fieldDraft';
import { sizes, spacing } from '../../../theme';

const MAX_CHOICE_LENGTH = zFormField.shape.options.element.maxLength;

/** Edits the `choices` of a field's draft. */
export function ChoiceList({ value, onChange, error }) {
  const choices = value.length > 0 ? value : addChoice(value);
  const [focusedKey, setFocusedKey] = useState(null);
  const canAddChoice = choices.length < MAXIMUM_CHOICE_COUNT;

  function appendChoice() {
    const nextChoices = addChoice(choices);
    setFocusedKey(nextChoices.at(-1).key);
    onChange(nextChoices);
  }

  function renderChoice(choice, index) {
    const { key } = choice;
    const label = `Choice ${index + 1}`;
    const continuesList =
      index === choices.length - 1 && canAddChoice && choice.text !== '';
    return (
      <InputFrame
        key={key}
        isFocused={key === focusedKey}
        isDanger={Boolean(error)}
      >
        <Input
          aria-label={label}
          placeholder={label}
          value={choice.text}
          maxLength={MAX_CHOICE_LENGTH}
          autoFocus={key === focusedKey}
          returnKeyType={continuesList ? 'next' : 'done'}
          onChangeText={text =>
            onChange(
              choices.map(item => (item === choice ? { ...item, text } : item)),
            )
          }
          onSubmitEditing={continuesList ? appendChoice : undefined}
          onFocus={() => setFocusedKey(key)}
          onBlur={() =>
            setFocusedKey(current => (current === key ? null : current))
          }
          style={styles.input}
        />
        {choices.length > 1 && (
          <IconButton
            icon="close"
            size={20}
            label={`Remove choice ${index + 1}`}
            onPress={() => onChange(choices.filter(item => item !== choice))}
          />
        )}
      </InputFrame>
    );
  }

  return (
    <View>
      <Field label="Choices" isRequired error={error}>
        {choices.map(renderChoice)}
      </Field>
      <Button
        variant="text"
        icon="plus"
        title={
          canAddChoice
            ? 'Add choice'
            : `At most ${MAXIMUM_CHOICE_COUNT} choices`
        }
        isDisabled={!canAddChoice}
        onPress={appendChoice}
        style={styles.add}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.input, paddingHorizontal: spacing.md },
  add: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
