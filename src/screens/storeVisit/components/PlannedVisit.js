import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  Button,
  Card,
  Footer,
  Header,
  Screen,
  ScrollBody,
  SyncBanner,
  VisitNotices,
} from '../../../components';
import { createVisitDocument } from '../../../domain/visitDocument';
import { useVisitDocument } from '../../../store/useVisitDocument';
import { selectCurrentSnapshot } from '../../../store/visitThunks';
import { listTaskRows } from '../taskRows';
import { POSITION_TIMEOUT_S, useCheckIn } from '../useCheckIn';
import { SkipSheet } from './SkipSheet';
import { StoreDetails } from './StoreDetails';
import { TaskSections } from './TaskSections';

function CheckInFooter({ visit, store, hint, onSkip }) {
  const { startCheckIn, cancelCheckIn, isLocating } = useCheckIn(visit, store);
  return isLocating ? (
    <Footer hint={`This can take up to ${POSITION_TIMEOUT_S} seconds indoors.`}>
      <Button title="Finding your location…" isLoading />
      <Button variant="text" title="Cancel" onPress={cancelCheckIn} />
    </Footer>
  ) : (
    <Footer hint={hint}>
      <Button title="Check in" icon="map-marker-check" onPress={startCheckIn} />
      {visit.status === 'planned' && !visit.isUnplanned && (
        <Button variant="text" title="Can’t visit" onPress={onSkip} />
      )}
    </Footer>
  );
}

function getCheckInHint(visit, visitDocument) {
  if (visitDocument) {
    return 'Your answers so far are kept.';
  }
  return visit.isUnplanned
    ? 'Checking in adds this store to today’s route.'
    : null;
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
        <CheckInFooter
          visit={visit}
          store={store}
          hint={getCheckInHint(visit, visitDocument)}
          onSkip={() => setIsSkipOpen(true)}
        />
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
