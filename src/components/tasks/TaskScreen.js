import { useSelector } from 'react-redux';
import { selectRecord } from '../../store/recordSelectors';
import { selectVisit } from '../../store/visitSelectors';
import { Button } from '../controls/Button';
import { useVisitId } from '../counts';
import { Footer } from '../layout/Footer';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { SaveFailureBanner } from '../sync/SaveFailureBanner';

/** The cards of a task above Done. `completion` is from `useTaskCompletion`, and `problem` says what is left. */
export function TaskScreen({ title, actions, problem, completion, children }) {
  const visitId = useVisitId();
  const storeName = useSelector(
    state =>
      selectRecord(state, 'stores', selectVisit(state, visitId).storeId)?.name,
  );
  return (
    <Screen
      header={
        <>
          <Header title={title} subtitle={storeName} actions={actions} />
          <SaveFailureBanner visitId={visitId} />
        </>
      }
      footer={
        <Footer
          hint={problem}
          hintColor={completion.areErrorsShown ? 'danger' : undefined}
        >
          <Button
            title="Done"
            isBlocked={!completion.isComplete}
            onPress={completion.finishTask}
          />
        </Footer>
      }
    >
      <ScrollBody ref={completion.scrollRef}>{children}</ScrollBody>
    </Screen>
  );
}
