import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, SelectField, SelectSheet } from '../../../components';
import { groupBy, indexBy } from '../../../domain/collections';
import { formatCount, formatStoreCode } from '../../../domain/formatting';
import { selectGroups, selectStores } from '../../../store/catalogSelectors';
import { spacing } from '../../../theme';

/** Picks the store ids in `value` by search, or adds those of a whole group. */
export function StoresField({ value, onChange, error }) {
  const stores = useSelector(selectStores);
  const groups = useSelector(selectGroups);
  const [isGroupSheetOpen, setIsGroupSheetOpen] = useState(false);

  const { storeOptions, groupOptions, storesByGroupId } = useMemo(() => {
    const groupsById = indexBy(groups, 'id');
    const groupedStores = groupBy(stores, 'groupId');
    return {
      storesByGroupId: groupedStores,
      storeOptions: stores.map(({ id, name, code, groupId, address }) => ({
        value: id,
        label: name,
        description: [
          formatStoreCode(code),
          groupsById.get(groupId)?.name,
          address,
        ]
          .filter(Boolean)
          .join(' · '),
      })),
      groupOptions: groups
        .filter(group => groupedStores.has(group.id))
        .map(({ id, name }) => ({
          value: id,
          label: name,
          description: formatCount(groupedStores.get(id).length, 'store'),
        })),
    };
  }, [stores, groups]);

  // The sheet does not list a deleted store, so the user could not deselect it.
  useEffect(() => {
    const storesById = indexBy(stores, 'id');
    const listedIds = value.filter(id => storesById.has(id));
    if (listedIds.length < value.length) {
      onChange(listedIds);
    }
  }, [stores, value, onChange]);

  function addGroup(groupId) {
    const groupStoreIds = storesByGroupId.get(groupId).map(store => store.id);
    onChange([...new Set([...value, ...groupStoreIds])]);
  }

  return (
    <View>
      <SelectField
        isMultiple
        isRequired
        isClearable
        label="Stores"
        options={storeOptions}
        value={value}
        error={error}
        onChange={onChange}
      />
      {groupOptions.length > 0 && (
        <Button
          variant="text"
          icon="plus"
          title="Add a whole group"
          onPress={() => setIsGroupSheetOpen(true)}
          style={styles.groupButton}
        />
      )}
      <SelectSheet
        isOpen={isGroupSheetOpen}
        title="Add a whole group"
        options={groupOptions}
        onChange={addGroup}
        onClose={() => setIsGroupSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  groupButton: {
    alignSelf: 'flex-start',
    marginBottom: -spacing.sm,
    paddingHorizontal: 0,
  },
});
