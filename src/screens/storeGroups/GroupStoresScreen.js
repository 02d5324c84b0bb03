import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { HeaderPill, RecordListScreen } from '../../components';
import { indexBy } from '../../domain/collections';
import { formatCount, formatStoreCode } from '../../domain/formatting';
import {
  selectGroups,
  selectGroupStores,
  selectStores,
} from '../../store/catalogSelectors';
import { STORE_SEARCH, StoreRow } from '../stores/components/StoreRow';
import { BulkSheet } from './components/BulkSheet';
import { withGroup } from './components/withGroup';
import { createGroupAssignment } from './createGroupAssignment';

function createStoreOption({ id, name, code, address }, groupName) {
  const details = [
    formatStoreCode(code),
    address,
    groupName && `Now in ${groupName}`,
  ];
  return {
    value: id,
    label: name,
    description: details.filter(Boolean).join(' · '),
  };
}

function AddStoresSheet({ group, onClose }) {
  const stores = useSelector(selectStores);
  const groups = useSelector(selectGroups);
  const options = useMemo(() => {
    const groupsById = indexBy(groups, 'id');
    return stores
      .filter(store => store.groupId !== group.id)
      .map(store =>
        createStoreOption(store, groupsById.get(store.groupId)?.name),
      );
  }, [stores, groups, group.id]);
  return (
    <BulkSheet
      title={`Add stores to ${group.name}`}
      emptyTitle={
        stores.length > 0
          ? 'All your stores are in this group'
          : 'Add stores under Setup first'
      }
      options={options}
      createEdit={storeId => createGroupAssignment(storeId, group.id)}
      describeResult={count => `${formatCount(count, 'store')} added`}
      onClose={onClose}
    />
  );
}

function RemoveStoresSheet({ group, stores, onClose }) {
  const options = useMemo(
    () => stores.map(store => createStoreOption(store)),
    [stores],
  );
  return (
    <BulkSheet
      title={`Remove stores from ${group.name}`}
      options={options}
      createEdit={storeId => createGroupAssignment(storeId, null)}
      describeRemoval={count => ({
        title: `Remove ${formatCount(count, 'store')} from “${group.name}”?`,
        message:
          'In a store without a group, reps check all products and no planogram or POP.',
      })}
      describeResult={count => `${formatCount(count, 'store')} removed`}
      onClose={onClose}
    />
  );
}

function GroupStores({ group }) {
  const stores = useSelector(state => selectGroupStores(state, group.id));
  const [openSheet, setOpenSheet] = useState(null);
  const sheetProps = { group, onClose: () => setOpenSheet(null) };

  return (
    <RecordListScreen
      {...STORE_SEARCH}
      title="Stores"
      scope={group.name}
      noun="store"
      records={stores}
      renderRow={store => <StoreRow store={store} />}
      pills={
        <HeaderPill
          icon="playlist-remove"
          title="Remove stores"
          onPress={() => setOpenSheet('remove')}
        />
      }
      addButton={{ label: 'Add stores', onPress: () => setOpenSheet('add') }}
      emptyState={{
        icon: 'storefront-outline',
        title: 'No stores in this group',
        message:
          'Add the stores that share this group’s assortment, planogram and POP materials.',
      }}
    >
      {openSheet === 'add' && <AddStoresSheet {...sheetProps} />}
      {openSheet === 'remove' && (
        <RemoveStoresSheet {...sheetProps} stores={stores} />
      )}
    </RecordListScreen>
  );
}

export const GroupStoresScreen = withGroup(GroupStores);
