import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionItemList from '../../components/actionItems/ActionItemList';
import {
  EmptyState,
  Fab,
  Screen,
  SegmentedControl,
} from '../../components/common';
import QueryList from '../../components/query/QueryList';
import QueryScreen from '../../components/query/QueryScreen';
import StudyHero from '../../components/studies/StudyHero';
import StudyMenu from '../../components/studies/StudyMenu';
import VisitDayGroup from '../../components/studies/VisitDayGroup';
import { useStudy } from '../../hooks/studies/useStudies';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useNow } from '../../hooks/useNow';
import { useVisits } from '../../hooks/visits/useVisits';
import { groupByKey } from '../../utils/collections';
import { getStartOfDay } from '../../utils/timeZones';

const RANGES = ['upcoming', 'earlier'];

const getRangeFilters = (range, startOfToday) =>
  range === 'upcoming'
    ? { from: startOfToday }
    : { to: startOfToday, order: 'desc' };

/** Returns `{id: date, visits}` for each date of visits, in their order. */
const groupByDate = (visits, getDate) =>
  Array.from(
    groupByKey(visits, visit => getDate(visit.startsAt)),
    ([id, dayVisits]) => ({ id, visits: dayVisits }),
  );

const StudyVisits = ({ study }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const now = useNow();
  const { getDate } = useFormatters(study.timezone);
  const [range, setRange] = useState('upcoming');
  const today = getDate(now);
  const query = useVisits({
    studyId: study.id,
    ...getRangeFilters(range, getStartOfDay(today, study.timezone)),
  });

  return (
    <Screen
      scroll={false}
      title={study.name}
      actions={<StudyMenu study={study} />}
      fab={
        <Fab
          label={t('coordinator.visit.new')}
          disabled={isOffline}
          onPress={() =>
            navigation.navigate('VisitEditor', { studyId: study.id })
          }
        />
      }
    >
      <QueryList
        query={query}
        items={groupByDate(query.data ?? [], getDate)}
        hasFab
        header={
          <>
            <StudyHero study={study} today={today} />
            <ActionItemList studyId={study.id} />
            <SegmentedControl
              label={t('session.tabs.visits')}
              options={RANGES.map(value => ({
                value,
                label: t(`coordinator.visits.${value}.label`),
              }))}
              value={range}
              onChange={setRange}
            />
          </>
        }
        renderItem={({ item }) => (
          <VisitDayGroup
            date={item.id}
            visits={item.visits}
            timeZone={study.timezone}
            now={now}
          />
        )}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t(`coordinator.visits.${range}.emptyTitle`)}
            message={t(`coordinator.visits.${range}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
};

const StudyVisitsScreen = ({ route }) => {
  const { t } = useTranslation();
  return (
    <QueryScreen
      query={useStudy(route.params.studyId)}
      title={t('session.tabs.visits')}
      hasHero
    >
      {study => <StudyVisits study={study} />}
    </QueryScreen>
  );
};

export default StudyVisitsScreen;
