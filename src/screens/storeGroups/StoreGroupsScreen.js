import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { Chip, ChipRow, ListRow, RecordListScreen } from '../../components';
import { formatCount } from '../../domain/formatting';
import { selectGroupCounts, selectGroups } from '../../store/catalogSelectors';

const getGroupTexts = group => [group.name];

function GroupRow({ group }) {
  const navigation = useNavigation();
  const { storeCount, productCount, planogramItemCount, popMaterialCount } =
    useSelector(state => selectGroupCounts(state, group.id), shallowEqual);
  const productText =
    productCount > 0 ? formatCount(productCount, 'product') : 'All products';
  return (
    <ListRow
      icon="store-cog-outline"
      title={group.name}
      subtitle={`${formatCount(storeCount, 'store')} · ${productText}`}
      onPress={() => navigation.navigate('StoreGroup', { groupId: group.id })}
    >
      {planogramItemCount + popMaterialCount > 0 && (
        <ChipRow>
          {planogramItemCount > 0 && (
            <Chip
              icon="floor-plan"
              label={formatCount(planogramItemCount, 'planogram item')}
            />
          )}
          {popMaterialCount > 0 && (
            <Chip
              icon="sign-real-estate"
              label={formatCount(popMaterialCount, 'POP material')}
            />
          )}
        </ChipRow>
      )}
    </ListRow>
  );
}

export function StoreGroupsScreen({ navigation }) {
  const groups = useSelector(selectGroups);
  return (
    <RecordListScreen
      title="Store groups"
      noun="group"
      records={groups}
      searchLabel="Search groups"
      getTexts={getGroupTexts}
      renderRow={group => <GroupRow group={group} />}
      addButton={{
        label: 'Add group',
        onPress: () => navigation.navigate('StoreGroupEditor'),
      }}
      emptyState={{
        icon: 'store-cog-outline',
        title: 'No store groups yet',
        message:
          'Group the stores of a chain or format to give them their own assortment, planogram and POP materials.',
      }}
    />
  );
}
