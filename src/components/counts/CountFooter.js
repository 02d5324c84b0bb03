import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { getFieldValue } from '../../domain/numberFields';
import { useServices } from '../../services/ServicesContext';
import { selectVisitDocument } from '../../store/visitSelectors';
import { COMPACT_FONT_SCALE, sizes, spacing } from '../../theme';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { Button } from '../controls/Button';
import { Footer } from '../layout/Footer';
import { useDocumentSelector, useVisitId } from '../tasks/VisitContext';
import { KeypadContext } from './KeypadContext';

/**
 * The `action` of a CountScreen's `page` (Button props; Done by default), under what is left to do.
 * That text, and Done while there is one, lead to the first blank of `fields`, else to the page
 * that `page.openUnfinishedPage` opens, else to the end of the list.
 */
export function CountFooter({ fields, page }) {
  const navigation = useNavigation();
  const store = useStore();
  const visitId = useVisitId();
  const { haptics } = useServices();
  const { focusField, scrollToEnd } = useContext(KeypadContext);
  const remainder = useDocumentSelector(page.describeRemainder);

  function showRemainder() {
    const visitDocument = selectVisitDocument(store.getState(), visitId);
    const blankField = fields.find(
      field =>
        !field.isOptional && getFieldValue(visitDocument, field) === null,
    );
    if (blankField) {
      focusField(blankField);
    } else if (!page.openUnfinishedPage?.(visitDocument)) {
      scrollToEnd();
    }
  }

  function finishTask() {
    if (remainder === null) {
      navigation.goBack();
    } else {
      haptics.triggerWarning();
      showRemainder();
    }
  }

  const action = page.action ?? {
    title: 'Done',
    isBlocked: remainder !== null,
    onPress: finishTask,
  };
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
      <Button {...action} />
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
