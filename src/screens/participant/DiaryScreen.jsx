import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Fab, HeaderButton, Screen } from '../../components/common';
import DiaryGate from '../../components/diary/DiaryGate';
import DiaryList, { NO_FILTER } from '../../components/diary/DiaryList';
import DiaryNotices from '../../components/diary/DiaryNotices';
import DiaryPlaceholder from '../../components/diary/DiaryPlaceholder';
import SettingsButton from '../../components/settings/SettingsButton';
import { useIsDiaryReadOnly } from '../../hooks/diary/useDiary';
import { useDiaryOverview } from '../../hooks/diary/useDiaryQueries';

const EmptyDiary = ({ isReadOnly }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="book-outline"
      badgeIcon="pulse-outline"
      title={t('diary.list.emptyTitle')}
      message={t(`diary.list.empty${isReadOnly ? 'ReadOnly' : ''}Message`)}
    />
  );
};

/** The `DiaryTab` tab, and the `Diary` stack route of a participant without tabs. */
const DiaryScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const isReadOnly = useIsDiaryReadOnly();
  const overviewQuery = useDiaryOverview();
  const [filter, setFilter] = useState(NO_FILTER);
  const overview = overviewQuery.data;
  const isTab = route.name === 'DiaryTab';

  const headerProps = {
    variant: 'large',
    title: t('diary.title'),
    eyebrow: t('diary.eyebrow'),
    eyebrowIcon: 'lock-closed',
    hasBackButton: !isTab,
    actions: isTab && <SettingsButton />,
  };
  const notices = overview && (
    <DiaryNotices latestDraft={overview.latestDraft} />
  );
  const addEntry = () =>
    navigation.navigate('DiaryEntry', { defaultType: filter.type });
  const fab = !isReadOnly && (
    <Fab label={t('diary.newEntry')} onPress={addEntry} />
  );

  return (
    <DiaryGate {...headerProps}>
      {overview?.firstDate ? (
        <Screen
          {...headerProps}
          scroll={false}
          actions={
            <>
              <HeaderButton
                showLabel
                icon="share-outline"
                label={t('common.share')}
                onPress={() => navigation.navigate('DiaryShare')}
              />
              {headerProps.actions}
            </>
          }
          fab={fab}
        >
          <DiaryList
            notices={notices}
            filter={filter}
            onFilterChange={setFilter}
            hasFab={!isReadOnly}
          />
        </Screen>
      ) : (
        <Screen {...headerProps} fab={overview && fab}>
          {overview ? (
            <EmptyDiary isReadOnly={isReadOnly} />
          ) : (
            <DiaryPlaceholder query={overviewQuery} />
          )}
          {notices}
        </Screen>
      )}
    </DiaryGate>
  );
};

export default DiaryScreen;
