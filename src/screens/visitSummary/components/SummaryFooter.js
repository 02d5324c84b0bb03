import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Footer,
  showSaveFailure,
  useExclusiveAction,
} from '../../../components';
import { findBlockingTask } from '../../../domain/tasks';
import { isVisitDone } from '../../../domain/visitStatus';
import { useServices } from '../../../services/ServicesContext';
import { selectSubmissionError } from '../../../store/visitSelectors';
import { submitVisit } from '../../../store/visitThunks';

// Submit appears where Check out was, so a double tap on that would otherwise lock the visit.
const SUBMIT_DELAY_MS = 500;

/** Takes the visit's tasks out of the stack, so that going back from its summary skips them. */
function removeStoreVisitRoute(state) {
  const routes = state.routes.filter(route => route.name !== 'StoreVisit');
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

function SubmitFooter({ visit, visitDocument, onOpenTasks }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const wasRefused = useSelector(
    state => selectSubmissionError(state, visit.id) !== null,
  );
  const blockingTask = findBlockingTask(visitDocument);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), SUBMIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const submit = useExclusiveAction(async () => {
    try {
      await dispatch(submitVisit(visit.id));
      haptics.triggerSuccess();
      navigation.dispatch(removeStoreVisitRoute);
    } catch (error) {
      showSaveFailure(error);
    }
  });

  return blockingTask ? (
    <Footer hint={`Finish ${blockingTask.title} to submit`} hintColor="danger">
      <Button title="Submit visit" isBlocked onPress={onOpenTasks} />
    </Footer>
  ) : (
    <Footer hint="You can’t edit the visit after you submit it.">
      <Button title="Submit visit" isDisabled={!isReady} onPress={submit} />
      {wasRefused && (
        <Button variant="text" title="Edit answers" onPress={onOpenTasks} />
      )}
    </Footer>
  );
}

export function SummaryFooter({ visit, visitDocument }) {
  const navigation = useNavigation();
  const openTasks = () => navigation.popTo('StoreVisit', { visitId: visit.id });

  if (isVisitDone(visit)) {
    return (
      <Footer>
        <Button
          variant="secondary"
          title="Back to route"
          onPress={() => navigation.popTo('Tabs', { screen: 'Route' })}
        />
      </Footer>
    );
  }
  if (visit.status === 'completed') {
    return (
      <SubmitFooter
        visit={visit}
        visitDocument={visitDocument}
        onOpenTasks={openTasks}
      />
    );
  }
  return (
    <Footer>
      <Button
        title={
          visit.status === 'skipped' ? 'Visit after all' : 'Continue visit'
        }
        onPress={openTasks}
      />
    </Footer>
  );
}
