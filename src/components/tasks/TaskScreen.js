import { Footer } from '../layout/Footer';
import { Screen } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { DoneButtons } from './DoneButtons';
import { VisitHeader } from './VisitHeader';

/** The cards of a task above Done. `completion` is from `useTaskCompletion`, and `problem` says what is left. */
export function TaskScreen({
  title,
  actions,
  header = <VisitHeader title={title} actions={actions} />,
  problem,
  completion,
  children,
}) {
  return (
    <Screen
      header={header}
      footer={
        <Footer
          hint={problem}
          hintColor={completion.areErrorsShown ? 'danger' : undefined}
        >
          <DoneButtons
            isComplete={completion.isComplete}
            onDone={completion.finishTask}
          />
        </Footer>
      }
    >
      <ScrollBody ref={completion.scrollRef}>{children}</ScrollBody>
    </Screen>
  );
}
