import { shallowEqual, useSelector } from 'react-redux';
import {
  Header,
  ListRow,
  MenuRow,
  RowGroup,
  Screen,
  ScrollBody,
  SectionTitle,
  SyncBanner,
} from '../../components';
import { selectGroupCounts } from '../../store/catalogSelectors';
import { withGroup } from './components/withGroup';

function StoreGroupMenu({ navigation, group }) {
  const groupId = group.id;
  const counts = useSelector(
    state => selectGroupCounts(state, groupId),
    shallowEqual,
  );
  const hasAssortment = counts.productCount > 0;

  return (
    <Screen header={<Header title={group.name} subtitle="Store group" />}>
      <SyncBanner />
      <ScrollBody>
        <RowGroup>
          <MenuRow
            icon="storefront-outline"
            title="Stores"
            subtitle="The stores in this group"
            count={counts.storeCount}
            onPress={() => navigation.navigate('GroupStores', { groupId })}
          />
        </RowGroup>
        <SectionTitle title="What reps check there" />
        <RowGroup>
          <MenuRow
            icon="package-variant-closed"
            title="Assortment"
            subtitle={
              hasAssortment
                ? 'Products, prices and minimums'
                : 'None, so all products are listed'
            }
            count={hasAssortment ? counts.productCount : undefined}
            onPress={() => navigation.navigate('Assortment', { groupId })}
          />
          <MenuRow
            icon="floor-plan"
            title="Planogram"
            subtitle="How the shelf should look"
            count={counts.planogramItemCount}
            onPress={() =>
              navigation.navigate('Checklist', {
                groupId,
                table: 'planogramItems',
              })
            }
          />
          <MenuRow
            icon="sign-real-estate"
            title="POP materials"
            subtitle="Signs and displays to find"
            count={counts.popMaterialCount}
            onPress={() =>
              navigation.navigate('Checklist', {
                groupId,
                table: 'popMaterials',
              })
            }
          />
        </RowGroup>
        <SectionTitle title="Group" />
        <RowGroup>
          <ListRow
            icon="pencil-outline"
            title="Rename or delete"
            onPress={() =>
              navigation.navigate('StoreGroupEditor', { id: groupId })
            }
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

export const StoreGroupScreen = withGroup(StoreGroupMenu);
