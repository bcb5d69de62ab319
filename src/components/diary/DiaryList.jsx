import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDiaryEntries } from '../../hooks/diary/useDiaryQueries';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';
import { ENTRY_TYPES, groupEntriesByDay } from '../../utils/diary/entries';
import { getRowType } from '../../utils/listSections';
import {
  EmptyState,
  FilterPills,
  SearchField,
  SectionHeader,
  Stack,
  useListProps,
} from '../common';
import DiaryPlaceholder from './DiaryPlaceholder';
import EntryCard from './EntryCard';

export const NO_FILTER = { type: null, searchText: '' };

const Filters = ({ filter, onChange }) => {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('common.all') },
    ...ENTRY_TYPES.map(type => ({
      value: type,
      label: t(`diary.typeFilters.${type}`),
    })),
  ];
  return (
    <>
      <SearchField
        label={t('diary.list.search')}
        placeholder={t('diary.list.searchPlaceholder')}
        value={filter.searchText}
        onChangeText={searchText => onChange({ ...filter, searchText })}
      />
      <FilterPills
        label={t('diary.list.filterLabel')}
        options={options}
        value={filter.type}
        onChange={type => onChange({ ...filter, type })}
      />
    </>
  );
};

const NoMatches = ({ onClear }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('diary.list.noMatchesTitle')}
      message={t('diary.list.noMatchesMessage')}
      actionLabel={t('diary.list.showAll')}
      onAction={onClear}
    />
  );
};

/** The paged entries of a diary that is not empty, under `notices` and the filters. */
const DiaryList = ({ notices, filter, onFilterChange, hasFab }) => {
  const navigation = useNavigation();
  const { formatDay } = useFormatters();
  const now = useNow();
  const searchText = useDebouncedValue(filter.searchText);
  const query = useDiaryEntries({ type: filter.type, searchText });
  const rows = useMemo(() => groupEntriesByDay(query.data ?? []), [query.data]);
  const refreshProps = usePullToRefresh(query.refetch);
  const listProps = useListProps({ ...refreshProps, hasFab });

  const renderRow = ({ item: { date, entry } }) =>
    entry ? (
      <EntryCard
        entry={entry}
        onPress={() => navigation.navigate('DiaryEntry', { entryId: entry.id })}
      />
    ) : (
      <SectionHeader title={formatDay(date, now)} />
    );

  const loadNextPage = () => {
    if (query.hasNextPage) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  };

  return (
    <FlashList
      {...listProps}
      data={rows}
      keyExtractor={row => row.id}
      getItemType={getRowType}
      renderItem={renderRow}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <Stack style={styles.header}>
          {notices}
          <Filters filter={filter} onChange={onFilterChange} />
        </Stack>
      }
      ListEmptyComponent={
        query.data ? (
          <NoMatches onClear={() => onFilterChange(NO_FILTER)} />
        ) : (
          <DiaryPlaceholder query={query} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});

export default DiaryList;
