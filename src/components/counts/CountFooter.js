import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';
import { getFieldValue } from '../../domain/numberFields';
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
 * The main `action` (Button props; Done by default), under what is left to do. A tap on that text
 * goes to the first blank of `fields`, or to the end of the list when none is blank.
 */
export function CountFooter({ fields, describeRemainder, action }) {
  const navigation = useNavigation();
  const store = useStore();
  const visitId = useVisitId();
  const { focusField, scrollToEnd } = useContext(KeypadContext);
  const remainder = useDocumentSelector(describeRemainder);

  const showRemainder = () => {
    const visitDocument = selectVisitDocument(store.getState(), visitId);
    const blankField = fields.find(
      field =>
        !field.isOptional && getFieldValue(visitDocument, field) === null,
    );
    return blankField ? focusField(blankField) : scrollToEnd();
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
      <Button title="Done" onPress={() => navigation.goBack()} {...action} />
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
