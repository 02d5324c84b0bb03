import { useSelector } from 'react-redux';
import {
  EmptyState,
  Header,
  RemovedVisitScreen,
  Screen,
  ScrollBody,
} from '../../components';
import { isVisitDone, isVisitEditable } from '../../domain/visitStatus';
import { selectRecord } from '../../store/recordSelectors';
import { selectVisitStore } from '../../store/repVisitSelectors';
import { selectVisit } from '../../store/visitSelectors';
import { PlannedVisit } from './components/PlannedVisit';
import { StartedVisit } from './components/StartedVisit';
import { useUnsavedVisit } from './useUnsavedVisit';

/** With `unplannedStoreId`, the visit `visitId` exists only from its check-in. */
export function StoreVisitScreen({ navigation, route }) {
  const { visitId, unplannedStoreId } = route.params;
  const unsavedVisit = useUnsavedVisit(visitId, unplannedStoreId);
  const visit =
    useSelector(state => selectVisit(state, visitId)) ?? unsavedVisit;
  const store = useSelector(state => selectVisitStore(state, visit));
  const hasStore = useSelector(
    state => selectRecord(state, 'stores', visit?.storeId) !== undefined,
  );

  if (!visit || visit.deletedAt !== null) {
    return <RemovedVisitScreen title={store.name} />;
  }
  if (visit === unsavedVisit && store.deletedAt !== null) {
    return <RemovedVisitScreen title={store.name} noun="store" />;
  }
  if (isVisitEditable(visit)) {
    return <StartedVisit visit={visit} store={store} />;
  }
  if (isVisitDone(visit)) {
    return (
      <Screen header={<Header title={store.name} subtitle={store.address} />}>
        <ScrollBody>
          <EmptyState
            tone="success"
            icon="lock-check-outline"
            title="This visit is submitted"
            message="Its answers can’t be changed any more."
            action={{
              title: 'View summary',
              onPress: () => navigation.replace('VisitSummary', { visitId }),
            }}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return hasStore ? (
    <PlannedVisit visit={visit} store={store} />
  ) : (
    <RemovedVisitScreen title={store.name} />
  );
}
