import { useContext, useEffect, useId, useState } from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Text } from '../base/Text';
import { IconButton } from '../controls/IconButton';
import { InputScrollView } from '../layout/InputScrollView';
import { useBottomInset } from '../layout/useBottomInset';
import { DialogStateContext } from './ConfirmProvider';
import { OverlayHost } from './OverlayHost';
import { Scrim } from './Scrim';

const ENTRY_OFFSET = 120;
const ENTRY_DURATION_MS = 220;

/** A modal sheet whose `children` scroll above its `footer`; with `isFullHeight` they bring their own list. */
export function BottomSheet({ isOpen, ...props }) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function useEntryOffset() {
  const [offset] = useState(() => new Animated.Value(ENTRY_OFFSET));
  useEffect(() => {
    const animation = Animated.timing(offset, {
      toValue: 0,
      duration: ENTRY_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [offset]);
  return offset;
}

function OpenSheet({ title, onClose, footer, isFullHeight = false, children }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const translateY = useEntryOffset();
  const sheetId = useId();
  const { request, answerRequest, registerSheet } =
    useContext(DialogStateContext);

  useEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);
  // KeyboardAvoidingView does not account for a keyboard that is open when it mounts.
  useEffect(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => (request ? answerRequest(false) : onClose())}
    >
      <OverlayHost sheetId={sheetId}>
        <Scrim onPress={() => onClose()} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: top + spacing.sm }]}
        >
          <Animated.View
            onAccessibilityEscape={() => onClose()}
            style={[
              styles.sheet,
              isFullHeight && styles.fill,
              {
                paddingBottom: Math.max(bottomInset, spacing.md),
                transform: [{ translateY }],
              },
            ]}
          >
            <View style={styles.titleRow}>
              <Text
                role="heading"
                variant="header"
                numberOfLines={2}
                style={styles.fill}
              >
                {title}
              </Text>
              <IconButton
                icon="close"
                label="Close"
                onPress={() => onClose()}
              />
            </View>
            {isFullHeight ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <InputScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </InputScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </OverlayHost>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
