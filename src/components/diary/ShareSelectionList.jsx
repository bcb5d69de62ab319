import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEntryTimeFormatter } from '../../hooks/diary/useEntryTimeFormatter';
import { spacing } from '../../theme';
import { ENTRY_TYPES } from '../../utils/diary/entries';
import {
  CardGroup,
  CheckboxRow,
  SectionHeader,
  Stack,
  Text,
  useListProps,
} from '../common';
import { ENTRY_APPEARANCE } from './entryAppearance';

const TypeChoices = ({ excludedTypes, toggleType, selectableEntries }) => {
  const { t } = useTranslation();
  return (
    <Stack style={styles.header}>
      <Text color="textSecondary">{t('diary.share.chooseHint')}</Text>
      <CardGroup>
        {ENTRY_TYPES.map(type => (
          <CheckboxRow
            key={type}
            {...ENTRY_APPEARANCE[type]}
            title={t(`diary.typeFilters.${type}`)}
            value={!excludedTypes.includes(type)}
            onValueChange={() => toggleType(type)}
          />
        ))}
      </CardGroup>
      {selectableEntries.length > 0 && (
        <SectionHeader title={t('diary.share.singleEntries')} />
      )}
    </Stack>
  );
};

/** A checkbox for each type and entry. `selection` is the result of useShareSelection. */
const ShareSelectionList = ({ selection }) => {
  const formatEntryTime = useEntryTimeFormatter();
  const listProps = useListProps({ hasFooter: true });

  const renderEntry = ({ item: entry }) => {
    const time = formatEntryTime(entry);
    return (
      <CardGroup>
        <CheckboxRow
          {...ENTRY_APPEARANCE[entry.type]}
          title={entry.title}
          subtitle={time}
          label={`${entry.title}, ${time}`}
          value={!selection.excludedIds.includes(entry.id)}
          onValueChange={() => selection.toggleEntry(entry.id)}
        >
          {entry.body !== '' && (
            <Text variant="secondary" numberOfLines={2}>
              {entry.body}
            </Text>
          )}
        </CheckboxRow>
      </CardGroup>
    );
  };

  return (
    <FlashList
      {...listProps}
      data={selection.selectableEntries}
      keyExtractor={entry => entry.id}
      renderItem={renderEntry}
      ListHeaderComponent={<TypeChoices {...selection} />}
    />
  );
};

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});

export default ShareSelectionList;
