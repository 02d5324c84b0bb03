import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  ErrorState,
  Header,
  RemovedVisitScreen,
  SaveFailureBanner,
  Screen,
  ScrollBody,
  SkeletonList,
  VisitAnswers,
  VisitNotices,
} from '../../components';
import { formatShortDate } from '../../domain/formatting';
import { listTasks } from '../../domain/tasks';
import { isVisitDone } from '../../domain/visitStatus';
import { selectToday } from '../../store/deviceSlice';
import { useVisitDocument } from '../../store/useVisitDocument';
import { selectVisitStore } from '../../store/repVisitSelectors';
import { selectVisit } from '../../store/visitSelectors';
import { SkippedVisit } from './components/SkippedVisit';
import { SubmissionStatus } from './components/SubmissionStatus';
import { SummaryFooter } from './components/SummaryFooter';
import { VisitResults } from './components/VisitResults';

const TITLE = 'Visit Summary';

export function VisitSummaryScreen({ route }) {
  const { visitId } = route.params;
  const today = useSelector(selectToday);
  const visit = useSelector(state => selectVisit(state, visitId));
  const store = useSelector(state => selectVisitStore(state, visit));
  const { visitDocument, hasFailed, retry } = useVisitDocument(visitId);
  const [initialVisit] = useState(visit);

  if (!visit || visit.deletedAt !== null) {
    return <RemovedVisitScreen title={TITLE} />;
  }

  function renderResults() {
    if (hasFailed) {
      return (
        <ErrorState
          message="This visit’s answers couldn’t be read from the phone."
          onRetry={retry}
        />
      );
    }
    if (visit.status === 'skipped') {
      return (
        <SkippedVisit
          visit={visit}
          store={store}
          visitDocument={visitDocument}
        />
      );
    }
    return visitDocument ? (
      <VisitResults visit={visit} visitDocument={visitDocument} />
    ) : (
      <SkeletonList />
    );
  }

  const summary = (
    <>
      <VisitNotices visit={visit} />
      {renderResults()}
    </>
  );
  const areAnswersShown =
    visitDocument &&
    (visit.status !== 'skipped' ||
      listTasks(visitDocument).some(task => task.isStarted));
  const isReadOnly = isVisitDone(initialVisit) && isVisitDone(visit);
  const subtitle =
    visit.date === today
      ? store.name
      : `${formatShortDate(visit.date)} · ${store.name}`;

  return (
    <Screen
      header={<Header title={TITLE} subtitle={subtitle} />}
      footer={
        !isReadOnly && (
          <SummaryFooter visit={visit} visitDocument={visitDocument} />
        )
      }
    >
      {isVisitDone(visit) && <SubmissionStatus visit={visit} />}
      <SaveFailureBanner visitId={visitId} />
      {areAnswersShown ? (
        <VisitAnswers visitDocument={visitDocument} header={summary} />
      ) : (
        <ScrollBody>{summary}</ScrollBody>
      )}
    </Screen>
  );
}
