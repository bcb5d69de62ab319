import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import QueryScreen from '../../components/query/QueryScreen';
import ExistingVisitForm from '../../components/visitEditor/ExistingVisitForm';
import NewVisitForm from '../../components/visitEditor/NewVisitForm';
import { useEnrolment } from '../../hooks/studies/useEnrolments';
import { useStudy } from '../../hooks/studies/useStudies';
import { useVisitForEditing } from '../../hooks/visits/useVisits';

const ExistingVisit = ({ visitId, title, timeZone }) => (
  <QueryScreen query={useVisitForEditing(visitId)} title={title}>
    {visit => <ExistingVisitForm latestVisit={visit} timeZone={timeZone} />}
  </QueryScreen>
);

const NewVisitForEnrolment = ({ enrolmentId, title, ...formProps }) => (
  <QueryScreen query={useEnrolment(enrolmentId)} title={title}>
    {enrolment => <NewVisitForm {...formProps} initialEnrolment={enrolment} />}
  </QueryScreen>
);

const VisitEditor = ({ study, visitId, enrolmentId, title }) => {
  // The entered clock time keeps its meaning if a colleague changes the study's zone meanwhile.
  const [timeZone] = useState(study.timezone);

  if (visitId) {
    return (
      <ExistingVisit visitId={visitId} title={title} timeZone={timeZone} />
    );
  }
  return enrolmentId ? (
    <NewVisitForEnrolment
      enrolmentId={enrolmentId}
      title={title}
      studyId={study.id}
      timeZone={timeZone}
    />
  ) : (
    <NewVisitForm
      studyId={study.id}
      timeZone={timeZone}
      initialEnrolment={null}
    />
  );
};

const VisitEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const { studyId, visitId, enrolmentId } = route.params;
  const title = t(`coordinator.visit.${visitId ? 'edit' : 'new'}`);

  return (
    <QueryScreen query={useStudy(studyId)} title={title}>
      {study => (
        <VisitEditor
          key={visitId}
          study={study}
          visitId={visitId}
          enrolmentId={enrolmentId}
          title={title}
        />
      )}
    </QueryScreen>
  );
};

export default VisitEditorScreen;
