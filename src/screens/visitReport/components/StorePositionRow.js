import { useSelector } from 'react-redux';
import {
  ListRow,
  RowGroup,
  useConfirm,
  useExclusiveAction,
  useSaveEdits,
} from '../../../components';
import { selectRecord } from '../../../store/recordSelectors';

/** Offers the position of `visit`'s check-in to its store, while that store has none. */
export function StorePositionRow({ visit }) {
  const confirm = useConfirm();
  const saveEdits = useSaveEdits();
  const store = useSelector(state =>
    selectRecord(state, 'stores', visit.storeId),
  );
  const { lat, lng, isMocked } = visit.document.checkIn;

  const savePosition = useExclusiveAction(async () => {
    const isConfirmed = await confirm({
      title: `Set the position of “${store.name}”?`,
      message: `Later check-ins are measured from where ${visit.repName} checked in. You can correct it in Setup.`,
      confirmLabel: 'Set position',
    });
    if (isConfirmed) {
      const edit = { table: 'stores', id: store.id, changes: { lat, lng } };
      await saveEdits([edit], 'Store position saved');
    }
  });

  const needsPosition = store?.lat === null && store.deletedAt === null;
  if (!needsPosition || lat === null || isMocked) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="map-marker-plus-outline"
        title="Use as the store’s position"
        subtitle="Until it has one, every visit there is flagged"
        onPress={savePosition}
      />
    </RowGroup>
  );
}
