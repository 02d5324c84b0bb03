import { Badge } from '@rneui/themed';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

/** The bottom tab bar; it reads the `title`, `tabBarIconName` and `tabBarBadge` screen options. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  const selectTab = (route, isSelected) => {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const {
          title = route.name,
          tabBarIconName,
          tabBarBadge,
        } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
            aria-selected={isSelected}
            onPress={() => selectTab(route, isSelected)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={tabBarIconName} color={color} />
              {tabBarBadge ? (
                <Badge
                  value={tabBarBadge}
                  containerStyle={styles.badgePosition}
                  badgeStyle={styles.badge}
                  textStyle={styles.badgeText}
                  textProps={{ allowFontScaling: false }}
                />
              ) : null}
            </View>
            <Text
              variant={isSelected ? 'chip' : 'small'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.15}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selectedPill: { backgroundColor: colors.infoBackground },
  badgePosition: { position: 'absolute', top: -spacing.xs, left: 32 },
  badge: { borderWidth: 0, backgroundColor: colors.danger },
  badgeText: { fontWeight: '600', color: colors.onPrimary },
}));
