import { useSelector } from 'react-redux';
import { EmptyState, Header, Screen, ScrollBody } from '../../../components';
import { selectRecord } from '../../../store/recordSelectors';

/** Wraps a screen with the param `groupId`: it gets the `group`, or is replaced by a notice once that is deleted. */
export function withGroup(GroupScreen) {
  return function GroupGate({ navigation, route }) {
    const group = useSelector(state =>
      selectRecord(state, 'storeGroups', route.params.groupId),
    );
    if (group?.deletedAt === null) {
      return (
        <GroupScreen navigation={navigation} route={route} group={group} />
      );
    }
    return (
      <Screen header={<Header title={group?.name ?? 'Store group'} />}>
        <ScrollBody>
          <EmptyState
            icon="store-cog-outline"
            title="This group no longer exists"
            action={{
              title: 'See all groups',
              variant: 'secondary',
              onPress: () => navigation.popTo('StoreGroups'),
            }}
          />
        </ScrollBody>
      </Screen>
    );
  };
}
