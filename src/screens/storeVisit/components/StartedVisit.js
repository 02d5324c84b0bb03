import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BottomSheet,
  Button,
  Footer,
  Header,
  SaveFailureBanner,
  Screen,
  ScrollBody,
  SyncBanner,
  VisitNotices,
} from '../../../components';
import { getTaskRoute } from '../../../components/tasks';
import { useServices } from '../../../services/ServicesContext';
import { useFocusedSelector } from '../../../store/useFocusedSelector';
import { selectVisitDocument } from '../../../store/visitSelectors';
import { listTaskRows } from '../taskRows';
import { useCheckOut } from '../useCheckOut';
import { CheckInCard } from './CheckInCard';
import { SkipSheet } from './SkipSheet';
import { StoreDetails } from './StoreDetails';
import { TaskSections } from './TaskSections';

// Leaves the row above the missing task in view.
const SCROLL_MARGIN = 80;

/** A visit between check-in and submit: its tasks, and check-out. */
export function StartedVisit({ visit, store }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const visitDocument = useFocusedSelector(state =>
    selectVisitDocument(state, visit.id),
  );
  const rows = useMemo(() => listTaskRows(visitDocument), [visitDocument]);
  const checkOut = useCheckOut(visit, visitDocument);
  const [openSheet, setOpenSheet] = useState(null);
  const [highlightedId, setHighlightedId] = useState(null);
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const blockingRowRef = useRef(null);

  const blockingRow = rows.find(row => row.problem !== null);
  const isHighlighted = blockingRow?.id === highlightedId;
  const isCheckedOut = visit.status === 'completed';
  const closeSheet = () => setOpenSheet(null);

  function showBlockingTask() {
    haptics.triggerWarning();
    setHighlightedId(blockingRow.id);
    blockingRowRef.current.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) }),
    );
  }

  const openTask = task => navigation.navigate(...getTaskRoute(visit.id, task));

  const detailsAction = {
    icon: 'information-outline',
    label: 'Store details',
    onPress: () => setOpenSheet('details'),
  };

  return (
    <Screen
      header={
        <Header
          title={store.name}
          subtitle={store.address}
          actions={[detailsAction]}
        />
      }
      footer={
        <Footer
          hint={
            isHighlighted &&
            `Finish ${blockingRow.title} to ${isCheckedOut ? 'submit' : 'check out'}`
          }
          hintColor="danger"
        >
          <Button
            title={isCheckedOut ? 'Review and submit' : 'Check out'}
            isBlocked={blockingRow !== undefined}
            onPress={blockingRow ? showBlockingTask : checkOut}
          />
        </Footer>
      }
    >
      <SyncBanner />
      <SaveFailureBanner visitId={visit.id} />
      <ScrollBody ref={scrollRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <VisitNotices visit={visit} />
          <CheckInCard
            visit={visit}
            visitDocument={visitDocument}
            tasks={rows}
          />
          <TaskSections
            rows={rows}
            highlightedId={isHighlighted ? highlightedId : null}
            getRowRef={row => (row === blockingRow ? blockingRowRef : null)}
            onOpen={openTask}
          />
          {visitDocument.checkOutAt === null && (
            <Button
              variant="text"
              title="Can’t visit"
              onPress={() => setOpenSheet('skip')}
            />
          )}
        </View>
      </ScrollBody>
      <BottomSheet
        isOpen={openSheet === 'details'}
        title="Store details"
        onClose={closeSheet}
      >
        <StoreDetails store={store} visit={visit} />
      </BottomSheet>
      {openSheet === 'skip' && (
        <SkipSheet visitId={visit.id} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 10 } });
