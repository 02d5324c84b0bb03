import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, TextField, Touchable, useSearch } from '../../../components';
import { sizes, spacing } from '../../../theme';

const MAXIMUM_SUGGESTION_COUNT = 10;

const getTexts = text => [text];

/** A TextField that offers the matching `suggestions`, so that one name keeps one spelling. */
export function SuggestionField({ suggestions, ...props }) {
  const { label, value, onChange } = props;
  const matches = useSearch(suggestions, getTexts, value);
  const shownTexts = suggestions.includes(value.trim())
    ? []
    : matches.slice(0, MAXIMUM_SUGGESTION_COUNT);
  return (
    <View>
      <TextField {...props} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.suggestions}
      >
        {shownTexts.map(text => (
          <Touchable
            key={text}
            aria-label={`Set ${label} to ${text}`}
            onPress={() => onChange(text)}
            style={styles.suggestion}
          >
            <Chip tone="info" label={text} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.sm },
  suggestion: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
