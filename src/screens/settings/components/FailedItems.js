import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  Icon,
  ListRow,
  RowGroup,
  SectionTitle,
  Text,
} from '../../../components';
import { formatCount } from '../../../domain/formatting';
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

export function FailedItems() {
  const items = useSelector(selectFailedItems);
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
