import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  sizes,
  spacing,
} from '../../theme';
import { BackButtonHandler } from '../base/BackButtonHandler';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { SearchPill } from '../controls/SearchPill';
import { PillRow } from './PillRow';

const TEXT_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

/** A pushed screen's header; `actions` are IconButton props, `search` is SearchPill props, and `pills` are HeaderPills. */
export function Header({
  title,
  subtitle,
  actions = [],
  search,
  pills,
  onBack,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const closeSearch = () => {
    search.onChange('');
    setIsSearchOpen(false);
  };
  const searchAction = {
    icon: 'magnify',
    label: 'Search',
    onPress: () => setIsSearchOpen(true),
  };
  const allActions = search ? [searchAction, ...actions] : actions;
  const sideWidth = {
    width: Math.max(allActions.length, 1) * sizes.touchTarget,
  };

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      {search && isSearchOpen ? (
        <View style={styles.bar}>
          <BackButtonHandler onPress={closeSearch} />
          <IconButton
            icon="arrow-left"
            label="Close search"
            color="onHeader"
            onPress={closeSearch}
          />
          <SearchPill {...search} autoFocus style={styles.search} />
        </View>
      ) : (
        <View style={styles.bar}>
          {onBack && <BackButtonHandler onPress={onBack} />}
          <View style={sideWidth}>
            <IconButton
              icon="chevron-left"
              label="Back"
              size={28}
              color="onHeader"
              onPress={onBack ?? (() => navigation.goBack())}
            />
          </View>
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="header"
              color="onHeader"
              {...TEXT_PROPS}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="onHeaderSecondary" {...TEXT_PROPS}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          <View style={[styles.actions, sideWidth]}>
            {allActions.map(action => (
              <IconButton key={action.label} color="onHeader" {...action} />
            ))}
          </View>
        </View>
      )}
      {pills ? (
        <View style={styles.pills}>
          <PillRow>{pills}</PillRow>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: { backgroundColor: colors.header },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.headerBar,
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1, paddingHorizontal: spacing.xs },
  actions: { flexDirection: 'row' },
  pills: { paddingBottom: spacing.sm },
  search: { flex: 1, marginRight: spacing.md },
}));
