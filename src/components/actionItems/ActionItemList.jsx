import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionItems } from '../../hooks/actionItems/useActionItems';
import { useStudy } from '../../hooks/studies/useStudies';
import { useIsOffline } from '../../hooks/useIsOffline';
import { CardGroup, Notice, SectionHeader } from '../common';
import ActionItemRow from './ActionItemRow';
import ActionItemSheet from './ActionItemSheet';

const COLLAPSED_ITEM_COUNT = 3;

const ActionItemList = ({ studyId }) => {
  const { t } = useTranslation();
  const query = useActionItems(studyId);
  const timeZone = useStudy(studyId).data.timezone;
  const isOffline = useIsOffline();
  const [isExpanded, setIsExpanded] = useState(false);
  // The item stays selected after its sheet closes, so that its follow-up dialog can open.
  const [selection, setSelection] = useState(null);

  const items = query.data?.items ?? [];
  const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  const toggleLabel = isExpanded
    ? t('protocol.actions.showFewer')
    : t('protocol.actions.showAll', { count: items.length });

  return (
    <>
      {query.isError && !isOffline && (
        <Notice
          tone="warning"
          message={t('protocol.actions.loadFailed')}
          actionLabel={t('common.retry')}
          onAction={() => query.refetch()}
        />
      )}
      {items.length > 0 && (
        <>
          <SectionHeader
            title={t('protocol.actions.title')}
            actionLabel={
              items.length > COLLAPSED_ITEM_COUNT ? toggleLabel : undefined
            }
            onAction={() => setIsExpanded(!isExpanded)}
          />
          <CardGroup>
            {shownItems.map(item => (
              <ActionItemRow
                key={item.id}
                item={item}
                timeZone={timeZone}
                onPress={() => setSelection({ item, visible: true })}
              />
            ))}
          </CardGroup>
        </>
      )}
      {selection && (
        <ActionItemSheet
          key={selection.item.id}
          {...selection}
          studyId={studyId}
          timeZone={timeZone}
          onDismiss={() => setSelection({ ...selection, visible: false })}
        />
      )}
    </>
  );
};

export default ActionItemList;
