import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { Avatar, Chip, ChipRow, ListRow } from '../../../components';
import { formatStoreCode } from '../../../domain/formatting';
import { selectRecord } from '../../../store/recordSelectors';

export const STORE_SEARCH = {
  searchLabel: 'Search name, code or address',
  getTexts: store => [store.name, store.code, store.address],
};

function StoreRowContent({ store, isGroupShown = false }) {
  const navigation = useNavigation();
  const group = useSelector(state =>
    selectRecord(state, 'storeGroups', store.groupId),
  );
  const groupName = isGroupShown && group?.deletedAt === null && group.name;
  const hasPosition = store.lat !== null;
  return (
    <ListRow
      leading={<Avatar name={store.name} />}
      title={store.name}
      subtitle={[formatStoreCode(store.code), store.address]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigation.navigate('StoreEditor', { id: store.id })}
    >
      {(groupName || !hasPosition) && (
        <ChipRow>
          {groupName && <Chip label={groupName} />}
          {!hasPosition && (
            <Chip
              tone="warning"
              icon="map-marker-off-outline"
              label="No position"
            />
          )}
        </ChipRow>
      )}
    </ListRow>
  );
}

export const StoreRow = memo(StoreRowContent);
