import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Icon,
  ListRow,
  RowGroup,
  SectionTitle,
  showSaveFailure,
  Text,
  useConfirm,
} from '../../../components';
import { formatCount } from '../../../domain/formatting';
import { discardFailedItems } from '../../../store/recordThunks';
import { selectFailedItems } from '../../../store/syncSlice';
import { spacing } from '../../../theme';
import { describeQueueItem } from '../describeQueueItem';
import { useFailedItemActions } from '../useFailedItemActions';

const MAXIMUM_SHOWN_COUNT = 20;

function FailedItemRow({ item }) {
  const name = useSelector(state => describeQueueItem(state, item));
  const actions = useFailedItemActions(item, name);
  return (
    <View>
      <ListRow
        leading={<Icon name="alert-circle" color="danger" />}
        title={name}
        subtitle={item.lastError}
      />
      <View style={styles.actions}>
        {actions.map(action => (
          <Button
            key={action.title}
            variant="text"
            label={`${action.title}, ${name}`}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

/** One plan can be refused as thousands of `items`, for example when its rep was deactivated. */
function DiscardPlanButton({ items }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const title = `Discard ${formatCount(items.length, 'visit change')}`;

  async function discardItems() {
    const isConfirmed = await confirm({
      title: `${title}?`,
      message:
        'The refused changes to your plan will be removed from this phone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(discardFailedItems(items)).catch(showSaveFailure);
    }
  }

  return <Button variant="dangerText" title={title} onPress={discardItems} />;
}

export function FailedItems() {
  const items = useSelector(selectFailedItems);
  const planItems = items.filter(item => item.table === 'visits');
  const hiddenCount = items.length - MAXIMUM_SHOWN_COUNT;
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Couldn’t be uploaded" />
      <RowGroup>
        {items.slice(0, MAXIMUM_SHOWN_COUNT).map(item => (
          <FailedItemRow key={item.id} item={item} />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Text variant="caption" align="center">
          {formatCount(hiddenCount, 'more item')} will show as you resolve
          these.
        </Text>
      )}
      {planItems.length > 1 && <DiscardPlanButton items={planItems} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
