import { View } from 'react-native';
import { MAXIMUM_SEARCH_LENGTH } from '../../api/limits';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  radius,
  sizes,
  spacing,
} from '../../theme';
import { Icon } from '../base/Icon';
import { Input } from '../base/Input';
import { IconButton } from './IconButton';

/** A search input with a clear button; `label` is its placeholder and accessible name. */
export function SearchPill({
  label = 'Search',
  value,
  onChange,
  onFocus,
  autoFocus,
  style,
}) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, style]}>
      <Icon name="magnify" size={20} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        autoFocus={autoFocus}
        maxLength={MAXIMUM_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          size={20}
          label="Clear search"
          onPress={() => onChange('')}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: { flex: 1, height: sizes.touchTarget },
}));
