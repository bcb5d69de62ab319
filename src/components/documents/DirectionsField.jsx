import { useTranslation } from 'react-i18next';

import { useStudyDocuments } from '../../hooks/documents/useStudyDocuments';
import { listLinkableDocuments } from '../../utils/documents';
import { SelectField } from '../common';

const NO_DOCUMENT = 'none';

const getHintKey = ({ isPending, data }, documents) => {
  if (isPending) {
    return 'common.loading';
  }
  if (!data) {
    return 'documents.directions.loadFailed';
  }
  return `documents.directions.${documents.length > 0 ? 'hint' : 'empty'}`;
};

/**
 * Chooses the directions document of a visit or template.
 *
 * @param {?string} props.participantId Null offers only the whole study's documents.
 * @param {?string} props.value A document id, or null.
 */
const DirectionsField = ({
  studyId,
  participantId,
  value,
  onChange,
  error,
}) => {
  const { t } = useTranslation();
  const query = useStudyDocuments(studyId);
  const documents = listLinkableDocuments(query.data ?? [], participantId);
  const isUnavailable =
    query.isSuccess && value && !documents.some(({ id }) => id === value);

  return (
    <SelectField
      label={t('documents.directions.label')}
      icon="map-outline"
      options={[
        { value: NO_DOCUMENT, label: t('documents.directions.none') },
        ...documents.map(({ id, title }) => ({ value: id, label: title })),
      ]}
      value={value ?? NO_DOCUMENT}
      placeholder={t('documents.directions.linked')}
      onChange={id => onChange(id === NO_DOCUMENT ? null : id)}
      disabled={!query.data}
      hint={t(getHintKey(query, documents))}
      error={isUnavailable ? t('errors.fields.document_unavailable') : error}
    />
  );
};

export default DirectionsField;
