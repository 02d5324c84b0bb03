import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { useStore } from 'react-redux';
import { getFieldValue } from '../../domain/numberFields';
import { findNextTask } from '../../domain/tasks';
import { selectRefusals, selectTyping } from '../../store/numberEntrySlice';
import { selectVisitDocument } from '../../store/visitSelectors';
import { getTaskRoute } from '../tasks/taskRoutes';
import { KeypadContext } from './KeypadContext';

/** The ways onward from a CountScreen's `page`, whose number fields are `fields`. */
export function usePageActions(fields, page) {
  const navigation = useNavigation();
  const { visitId, taskId } = useRoute().params;
  const store = useStore();
  const { focusField, closeKeypad, scrollToEnd } = useContext(KeypadContext);

  const getDocument = () => selectVisitDocument(store.getState(), visitId);
  const findBlankField = visitDocument =>
    fields.find(
      field =>
        !field.isOptional && getFieldValue(visitDocument, field) === null,
    );

  /** Goes to the first blank field, else to the page that `page.openUnfinishedPage` opens, else to the list's end. */
  function showRemainder() {
    const visitDocument = getDocument();
    const blankField = findBlankField(visitDocument);
    if (blankField) {
      focusField(blankField);
    } else if (!page.openUnfinishedPage?.(visitDocument)) {
      scrollToEnd();
    }
  }

  /** Goes on from the last field to what is left of the task, else to the next task. A flagged or refused value stays in view. */
  function advanceFromLastField() {
    const state = store.getState();
    const visitDocument = getDocument();
    const needsReview =
      selectTyping(state)?.hasWarning || selectRefusals(state).length > 0;
    if (needsReview || !findBlankField(visitDocument)) {
      closeKeypad();
    }
    if (needsReview) {
      return;
    }
    if (page.describeRemainder(visitDocument) !== null) {
      showRemainder();
      return;
    }
    const nextTask = findNextTask(visitDocument, taskId);
    if (nextTask) {
      navigation.replace(...getTaskRoute(visitId, nextTask));
    } else {
      navigation.goBack();
    }
  }

  return { showRemainder, advanceFromLastField };
}
