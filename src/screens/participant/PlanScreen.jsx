import { useTranslation } from 'react-i18next';

import CalendarWarning from '../../components/calendar/CalendarWarning';
import { HeaderButton, Screen, SectionHeader } from '../../components/common';
import ContactShortcuts from '../../components/contacts/ContactShortcuts';
import PlanSummary from '../../components/plan/PlanSummary';
import VisitCard from '../../components/plan/VisitCard';
import QueryList from '../../components/query/QueryList';
import PushOptInCard from '../../components/reminders/PushOptInCard';
import SettingsButton from '../../components/settings/SettingsButton';
import { useStudyLabel } from '../../hooks/studies/useStudyLabel';
import { useNow } from '../../hooks/useNow';
import { useOwnVisits } from '../../hooks/visits/useOwnVisits';
import { createSectionRows, getRowType } from '../../utils/listSections';
import { groupPlanVisits } from '../../utils/visits/plan';

const PlanScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const visitsQuery = useOwnVisits();
  const studyLabel = useStudyLabel();
  const now = useNow();

  const visits = visitsQuery.data;
  const { nextVisit, laterVisits, pastVisits } = groupPlanVisits(
    visits ?? [],
    now,
  );
  const rows = [
    ...createSectionRows(t('plan.comingUp'), laterVisits),
    ...createSectionRows(t('plan.past'), pastVisits),
  ];

  const openVisit = visit =>
    navigation.navigate('VisitDetail', { visitId: visit.id });

  const renderRow = ({ item: row }) =>
    row.type === 'header' ? (
      <SectionHeader title={row.title} />
    ) : (
      <VisitCard
        visit={row.item}
        now={now}
        onPress={() => openVisit(row.item)}
      />
    );

  return (
    <Screen
      variant="large"
      title={t('plan.title')}
      eyebrow={studyLabel}
      scroll={false}
      actions={
        <>
          <HeaderButton
            icon="calendar-outline"
            label={t('plan.sync')}
            showLabel
            onPress={() => navigation.navigate('CalendarSync')}
          />
          <SettingsButton />
        </>
      }
    >
      <QueryList
        query={visitsQuery}
        items={rows}
        getItemType={getRowType}
        renderItem={renderRow}
        hasHero
        header={
          visits && (
            <>
              <PlanSummary
                visits={visits}
                nextVisit={nextVisit}
                now={now}
                onOpenVisit={openVisit}
              />
              <CalendarWarning />
              <PushOptInCard />
              <ContactShortcuts />
            </>
          )
        }
      />
    </Screen>
  );
};

export default PlanScreen;
