import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {
  createThemedStyles,
  radius,
  shadows,
  sizes,
  spacing,
  tones,
  useTheme,
} from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

const VISIBILITY_MS = {
  success: 3000,
  info: 4000,
  warning: 6000,
  danger: 6000,
};

let visibleToast = null;

/** Shows a toast below the header's title bar; `tone` is 'success', 'info', 'warning' or 'danger'. */
export function showToast({ title, message, tone = 'success' }) {
  const toast = {
    type: 'themed',
    props: { title, message, tone },
    visibilityTime: VISIBILITY_MS[tone],
    onShow: () => {
      visibleToast = toast;
    },
    onHide: () => {
      visibleToast = null;
    },
  };
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(
    [title, message].filter(Boolean).join('. '),
  );
}

function ToastCard({ title, message, tone }) {
  const styles = useStyles();
  const borderColor = useTheme().colors[tones[tone].color];
  return (
    <View role="status" style={[styles.card, { borderColor }]}>
      <Icon name={tones[tone].icon} color={tones[tone].color} />
      <View style={styles.content}>
        <Text variant="rowTitle">{title}</Text>
        {message ? <Text variant="caption">{message}</Text> : null}
      </View>
    </View>
  );
}

const TOAST_CONFIG = {
  themed: ({ props, isVisible }) => isVisible && <ToastCard {...props} />,
};

/** Renders toasts; when its sheet closes, the visible toast moves to the host below. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  useEffect(
    () => () => {
      const toast = visibleToast;
      visibleToast = null;
      if (toast) {
        Toast.show(toast);
      }
    },
    [],
  );
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={top + sizes.headerBar + spacing.sm}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    // The controls under the toast must stay usable.
    pointerEvents: 'none',
  },
  content: { flex: 1 },
}));
