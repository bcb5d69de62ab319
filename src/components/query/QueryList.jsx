import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';
import { hasUsableData } from '../../utils/queryState';
import { SkeletonList, useListProps } from '../common';
import QueryBanner from './QueryBanner';
import QueryPlaceholder from './QueryPlaceholder';

const getItemId = item => item.id;

/**
 * A FlashList with the states of a plain or infinite query. Other props go to FlashList.
 *
 * @param {Object[]} [props.items] The rows, if they are not query.data.
 * @param props.header Filters or cards above the rows.
 * @param props.empty Shown when the query has loaded and there are no rows.
 */
const QueryList = ({
  query,
  items = query.data,
  header,
  empty,
  hasFab,
  hasHero,
  ...flashListProps
}) => {
  const refreshProps = usePullToRefresh(query.refetch);
  const listProps = useListProps({ ...refreshProps, hasFab });
  const hasData = hasUsableData(query);

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  };

  return (
    <FlashList
      {...listProps}
      data={hasData ? items : []}
      keyExtractor={getItemId}
      onEndReached={handleEndReached}
      ListHeaderComponent={
        <View style={styles.header}>
          <QueryBanner query={query} />
          {header}
        </View>
      }
      ListEmptyComponent={
        hasData ? empty : <QueryPlaceholder query={query} hasHero={hasHero} />
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <View style={styles.footer}>
            <SkeletonList rowCount={1} />
          </View>
        ) : null
      }
      {...flashListProps}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});

export default QueryList;
