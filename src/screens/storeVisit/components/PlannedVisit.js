import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Card,
  Footer,
  Header,
  Screen,
  ScrollBody,
  showSaveFailure,
  SyncBanner,
  useExclusiveAction,
  VisitNotices,
} from '../../../components';
import { createVisitDocument } from '../../../domain/visitDocument';
import { useVisitDocument } from '../../../store/useVisitDocument';
import { checkIn, selectCurrentSnapshot } from '../../../store/visitThunks';
import { listTaskRows } from '../taskRows';
import { POSITION_TIMEOUT_S, useCheckIn } from '../useCheckIn';
import { SkipSheet } from './SkipSheet';
import { StoreDetails } from './StoreDetails';
import { TaskSections } from './TaskSections';

function CheckInFooter({ visit, store, onSkip }) {
  const { startCheckIn, cancelCheckIn, isLocating } = useCheckIn(visit, store);
  return isLocating ? (
    <Footer hint={`This can take up to ${POSITION_TIMEOUT_S} seconds indoors.`}>
      <Button title="Finding your location…" isLoading />
      <Button variant="text" title="Cancel" onPress={cancelCheckIn} />
    </Footer>
  ) : (
    <Footer
      hint={
        visit.isUnplanned && 'Checking in adds this store to today’s route.'
      }
    >
      <Button title="Check in" icon="map-marker-check" onPress={startCheckIn} />
      {visit.status === 'planned' && !visit.isUnplanned && (
        <Button variant="text" title="Can’t visit" onPress={onSkip} />
      )}
    </Footer>
  );
}

function ResumeFooter({ visit }) {
  const dispatch = useDispatch();
  const resumeVisit = useExclusiveAction(() =>
    dispatch(checkIn(visit.id, null)).catch(showSaveFailure),
  );
  return (
    <Footer hint="Your first check-in and your answers are kept.">
      <Button title="Resume visit" onPress={resumeVisit} />
    </Footer>
  );
}

/** A visit that is planned, skipped or not yet saved: the store, a preview of the tasks, and check-in. */
export function PlannedVisit({ visit, store }) {
  const [isSkipOpen, setIsSkipOpen] = useState(false);
  const { visitDocument } = useVisitDocument(visit.id);
  const snapshot = useSelector(state => selectCurrentSnapshot(state, visit));
  const rows = useMemo(
    () => listTaskRows(visitDocument ?? createVisitDocument(snapshot, null)),
    [visitDocument, snapshot],
  );

  return (
    <Screen
      header={<Header title={store.name} subtitle={store.address} />}
      footer={
        visitDocument ? (
          <ResumeFooter visit={visit} />
        ) : (
          <CheckInFooter
            visit={visit}
            store={store}
            onSkip={() => setIsSkipOpen(true)}
          />
        )
      }
    >
      <SyncBanner />
      <ScrollBody>
        <VisitNotices visit={visit} />
        <Card>
          <StoreDetails store={store} visit={visit} />
        </Card>
        <TaskSections rows={rows} />
      </ScrollBody>
      {isSkipOpen && (
        <SkipSheet visitId={visit.id} onClose={() => setIsSkipOpen(false)} />
      )}
    </Screen>
  );
}
