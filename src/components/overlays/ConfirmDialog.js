import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, shadows, spacing } from '../../theme';
import { BackButtonHandler } from '../base/BackButtonHandler';
import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import { Scrim } from './Scrim';

/** The dialog that `useConfirm` opens; Android's back button cancels it. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}) {
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <BackButtonHandler onPress={() => onAnswer(false)} />
      <Scrim onPress={() => onAnswer(false)} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onAnswer(false)}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content} bounces={false}>
          <Text role="heading" variant="header">
            {title}
          </Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          <Button
            title={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
            style={styles.confirmButton}
          />
          <Button
            title={cancelLabel}
            variant="text"
            onPress={() => onAnswer(false)}
          />
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  confirmButton: { marginTop: spacing.md },
}));
