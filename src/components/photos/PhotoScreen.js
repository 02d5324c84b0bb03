import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  sizes,
  spacing,
  ThemeProvider,
} from '../../theme';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';

/** The black frame of the camera and the viewer: Close, `title` and an `action` (IconButton props). */
export function PhotoScreen({ title, action, footer, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom, spacing.md);
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom }]}>
      <View style={styles.bar}>
        <IconButton
          icon="close"
          label="Close"
          color="onPhoto"
          onPress={() => navigation.goBack()}
        />
        <Text
          role="heading"
          variant="header"
          color="onPhoto"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.action}>
          {action ? <IconButton color="onPhoto" {...action} /> : null}
        </View>
      </View>
      <ThemeProvider isDark>
        <View style={styles.body}>{children}</View>
        <View style={styles.footer}>{footer}</View>
      </ThemeProvider>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.photoBackground },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 54,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  action: { width: sizes.touchTarget },
  body: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));
