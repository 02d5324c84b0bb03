import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../controls/Button';
import { CardRow } from '../layout/CardRow';
import { ListBody } from '../layout/ListBody';
import { QueryFallback } from '../sync/QueryFallback';

const getItemKey = item => item.id;

/** A card of `items` from the infinite `query`, which loads its next page near the end. */
export function PagedList({ query, items, renderRow, emptyState, ...props }) {
  const hasNextPage = query.currentData !== undefined && query.hasNextPage;

  function loadNextPage() {
    if (hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  return (
    <ListBody
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardRow>
      )}
      onEndReached={loadNextPage}
      ListEmptyComponent={
        query.currentData ? emptyState : <QueryFallback query={query} />
      }
      ListFooterComponent={
        hasNextPage ? (
          <View style={styles.footer}>
            <Button
              variant="text"
              title="Show more"
              isLoading={query.isFetching}
              onPress={loadNextPage}
            />
          </View>
        ) : null
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.sm } });
