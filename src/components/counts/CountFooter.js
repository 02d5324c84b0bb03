import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { Button } from '../controls/Button';
import { Footer } from '../layout/Footer';
import { DoneButtons } from '../tasks/DoneButtons';
import { useDocumentSelector } from '../tasks/VisitContext';
import { usePageActions } from './usePageActions';

/**
 * The `action` of a CountScreen's `page` (Button props; Done by default), under what is left to do.
 * That text, and Done while there is one, lead to the remainder.
 */
export function CountFooter({ fields, page }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { showRemainder } = usePageActions(fields, page);
  const remainder = useDocumentSelector(page.describeRemainder);

  function finishTask() {
    if (remainder === null) {
      navigation.goBack();
    } else {
      haptics.triggerWarning();
      showRemainder();
    }
  }

  return (
    <Footer>
      {remainder && (
        <Touchable onPress={showRemainder} style={styles.remainder}>
          <Text
            variant="label"
            color="primary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {remainder}
          </Text>
          <Icon name="chevron-right" size={18} color="primary" />
        </Touchable>
      )}
      {page.action ? (
        <Button {...page.action} />
      ) : (
        <DoneButtons isComplete={remainder === null} onDone={finishTask} />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  remainder: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
});
