import { i18n } from '../i18n';
import { matchesSearchQuery } from './searchText';

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

export const MAX_FILE_BYTES = 25 * MEBIBYTE;

export const MAX_TITLE_LENGTH = 120;

/** The icon and tone of each category, in the order in which lists show them. */
export const CATEGORY_APPEARANCES = {
  consent: { icon: 'ribbon-outline', tone: 'primary' },
  information_sheet: { icon: 'reader-outline', tone: 'info' },
  directions: { icon: 'map-outline', tone: 'accent' },
  other: { icon: 'document-outline', tone: 'neutral' },
};

export const CATEGORIES = Object.keys(CATEGORY_APPEARANCES);

export const getCategoryLabel = category =>
  i18n.t(`documents.categories.${category}`);

/** '96 KB' or '1.2 MB' */
export const formatFileSize = sizeBytes =>
  sizeBytes < 1000 * KIBIBYTE
    ? i18n.t('documents.kilobytes', { size: Math.ceil(sizeBytes / KIBIBYTE) })
    : i18n.t('documents.megabytes', { size: sizeBytes / MEBIBYTE });

/** 'Consent · 412 KB · version 2' */
export const describeDocument = ({ category, sizeBytes, version }) =>
  [
    getCategoryLabel(category),
    formatFileSize(sizeBytes),
    version > 1 && i18n.t('documents.inlineVersion', { version }),
  ]
    .filter(Boolean)
    .join(' · ');

/** 'Whole study', or the name and number of the one participant. */
export const describeAudience = document =>
  document.enrolmentId
    ? [document.participantName, document.participantNumber]
        .filter(Boolean)
        .join(' · ')
    : i18n.t('documents.admin.wholeStudy');

/** 'Opened by 3 of 42', or 'Opened' and 'Not opened yet' for a personal document. */
export const describeOpenings = document => {
  const { enrolmentId, openedCount, audienceCount } = document;
  if (audienceCount === 0) {
    return i18n.t('documents.admin.noAudience');
  }
  return enrolmentId
    ? i18n.t(`documents.admin.${openedCount > 0 ? 'opened' : 'notOpened'}`)
    : i18n.t('documents.admin.openedBy', { openedCount, audienceCount });
};

export const searchDocuments = (documents, query) =>
  documents.filter(document =>
    matchesSearchQuery(
      [
        document.title,
        getCategoryLabel(document.category),
        describeAudience(document),
      ].join(' '),
      query,
    ),
  );

export const isCopyCurrent = (copy, document) =>
  copy?.version === document.version;

/** Orders by category, then title, so that a new version does not move its row. */
export const sortDocuments = documents =>
  [...documents].sort(
    (first, second) =>
      CATEGORIES.indexOf(first.category) -
        CATEGORIES.indexOf(second.category) ||
      first.title.localeCompare(second.title),
  );

/** Returns the documents that a visit of participantId, or a template if it is null, may link. */
export const listLinkableDocuments = (documents, participantId) => {
  const linkable = sortDocuments(documents).filter(
    document =>
      !document.enrolmentId ||
      (participantId && document.participantId === participantId),
  );
  return [
    ...linkable.filter(({ category }) => category === 'directions'),
    ...linkable.filter(({ category }) => category !== 'directions'),
  ];
};

/** Returns the message for a picked file that is too large, or undefined. */
export const getFileSizeError = file =>
  file?.sizeBytes > MAX_FILE_BYTES
    ? i18n.t('documents.admin.fileTooLarge')
    : undefined;

/** 'site_map.final.pdf' → 'site map.final' */
export const suggestTitle = fileName =>
  fileName
    .replace(/\.[^.]*$/, '')
    .replace(/_+/g, ' ')
    .trim();
