import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '../../../components';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  radius,
  spacing,
} from '../../../theme';

export function BrandHeader() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + spacing.xl }]}>
      <View style={styles.logo}>
        <Icon name="check-bold" size={34} color="header" />
      </View>
      <View style={styles.texts}>
        <Text
          variant="pageTitle"
          color="onHeader"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          Aislemark
        </Text>
        <Text
          variant="label"
          color="onHeaderSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          Store audits that work without signal
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl + spacing.sm,
    backgroundColor: colors.header,
  },
  logo: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.onHeader,
  },
  texts: { flex: 1 },
}));
