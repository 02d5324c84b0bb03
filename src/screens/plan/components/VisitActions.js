import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  BottomSheet,
  ListRow,
  Text,
  useConfirm,
  useExclusiveAction,
  useSaveEdits,
} from '../../../components';
import { formatCount, formatLongDate } from '../../../domain/formatting';
import {
  isActiveRep,
  isVisitPlanned,
  listDayVisits,
} from '../../../domain/planning';
import { selectToday } from '../../../store/deviceSlice';
import { selectVisitsByDate } from '../../../store/planSelectors';
import { selectRecord } from '../../../store/recordSelectors';
import { spacing } from '../../../theme';
import { describeMissionReturn, nameVisits } from '../planTexts';
import { buildDeletion } from '../visitEdits';
import { ChangeVisitsForm } from './ChangeVisitsForm';

/**
 * The sheets that change the planned visits of `target`: `{ repId, date }` for a rep's whole day,
 * with `visitId` for one of them. They close when none is planned any more.
 */
export function VisitActions({ target, onPlan, onClose }) {
  const { repId, date, visitId } = target;
  const confirm = useConfirm();
  const saveEdits = useSaveEdits();
  // 'move' or 'reassign', or null while the menu shows.
  const [changeKind, setChangeKind] = useState(null);
  const today = useSelector(selectToday);
  const rep = useSelector(state => selectRecord(state, 'users', repId));
  const visits = listDayVisits(
    useSelector(selectVisitsByDate),
    date,
    repId,
  ).filter(
    visit => isVisitPlanned(visit) && (!visitId || visit.id === visitId),
  );
  const storeName = useSelector(
    state => selectRecord(state, 'stores', visits[0]?.storeId)?.name,
  );
  const hasVisits = visits.length > 0;
  const subject =
    visits.length === 1
      ? storeName
      : formatCount(visits.length, 'planned visit');
  const description = [subject, rep.displayName, formatLongDate(date)]
    .filter(Boolean)
    .join(' · ');

  useEffect(() => {
    if (!hasVisits) {
      onClose();
    }
  }, [hasVisits, onClose]);

  const deleteVisits = useExclusiveAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete ${visits.length === 1 ? 'this visit' : nameVisits(visits)}?`,
      message: [`${description}.`, describeMissionReturn(visits)]
        .filter(Boolean)
        .join('\n'),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveEdits(
        visits.map(buildDeletion),
        `${formatCount(visits.length, 'visit')} deleted`,
      );
    }
  });

  function planVisits() {
    onClose();
    onPlan(repId);
  }

  if (!hasVisits) {
    return null;
  }
  // One BottomSheet serves the menu and the forms: iOS cannot present a modal while another closes.
  const menu = (
    <>
      <Text color="textSecondary">{description}</Text>
      <View style={styles.menu}>
        {isActiveRep(rep) && (
          <ListRow
            icon="calendar-arrow-right"
            title="Move to another date"
            onPress={() => setChangeKind('move')}
          />
        )}
        <ListRow
          icon="account-switch-outline"
          title="Reassign to another rep"
          onPress={() => setChangeKind('reassign')}
        />
        {!visitId && isActiveRep(rep) && date >= today && (
          <ListRow
            icon="plus"
            title="Add visits to this day"
            onPress={planVisits}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          title={`Delete ${nameVisits(visits)}`}
          trailing={null}
          onPress={deleteVisits}
        />
      </View>
    </>
  );
  const titles = {
    move: `Move ${nameVisits(visits)}`,
    reassign: `Reassign ${nameVisits(visits)}`,
  };
  const menuTitle = visitId ? 'Change visit' : 'Change the whole day';

  return (
    <BottomSheet
      isOpen
      title={titles[changeKind] ?? menuTitle}
      onClose={onClose}
    >
      {changeKind ? (
        <ChangeVisitsForm
          isReassignment={changeKind === 'reassign'}
          visits={visits}
          description={description}
          buttonTitle={titles[changeKind]}
        />
      ) : (
        menu
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  menu: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});
