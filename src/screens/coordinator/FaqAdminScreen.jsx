import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionMenu,
  Button,
  CardGroup,
  EmptyState,
  Fab,
  ListRow,
  Screen,
  SectionHeader,
  Stack,
  Text,
  useLayoutAnimation,
} from '../../components/common';
import CopyFaqsDialog from '../../components/faqs/CopyFaqsDialog';
import FaqReorderList from '../../components/faqs/FaqReorderList';
import QueryView from '../../components/query/QueryView';
import { useReorderFaqs, useStudyFaqs } from '../../hooks/studies/useFaqs';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { groupFaqs } from '../../utils/faqs';

const ReorderSection = ({ studyId, faqs }) => {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const animateNextLayout = useLayoutAnimation();
  const reorderFaqs = useReorderFaqs(studyId);

  const handleChange = orderedFaqs => {
    animateNextLayout();
    reorderFaqs.mutate(orderedFaqs, { onError: showError });
  };

  return (
    <>
      <Text variant="secondary">{t('faqs.admin.reorderHint')}</Text>
      <FaqReorderList groups={groupFaqs(faqs)} onChange={handleChange} />
    </>
  );
};

const EditableGroups = ({ faqs, onEdit }) =>
  groupFaqs(faqs).map(group => (
    <Stack key={group.id}>
      <SectionHeader title={group.category} />
      <CardGroup>
        {group.faqs.map(faq => (
          <ListRow
            key={faq.id}
            title={faq.question}
            onPress={() => onEdit(faq)}
          >
            <Text variant="secondary" numberOfLines={2}>
              {faq.answer}
            </Text>
          </ListRow>
        ))}
      </CardGroup>
    </Stack>
  ));

const FaqAdminScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { studyId } = route.params;
  const faqsQuery = useStudyFaqs(studyId);
  const refreshProps = usePullToRefresh(faqsQuery.refetch);
  const isOffline = useIsOffline();
  const [mode, setMode] = useState('list');
  const isReordering = mode === 'reorder' && !isOffline;

  const openEditor = faq => navigation.navigate('FaqEditor', { studyId, faq });

  const actions = [
    {
      label: t('faqs.admin.reorder'),
      icon: 'swap-vertical-outline',
      disabled: isOffline || !(faqsQuery.data?.length > 1),
      onPress: () => setMode('reorder'),
    },
    {
      label: t('faqs.admin.copy'),
      icon: 'copy-outline',
      disabled: isOffline,
      onPress: () => setMode('copy'),
    },
  ];

  const renderFaqs = faqs => {
    if (faqs.length === 0) {
      return (
        <EmptyState
          icon="help-circle-outline"
          badgeIcon="add-outline"
          title={t('faqs.emptyTitle')}
          message={t('faqs.admin.emptyMessage')}
          actionLabel={isOffline ? undefined : t('faqs.admin.copy')}
          onAction={() => setMode('copy')}
        />
      );
    }
    return isReordering ? (
      <ReorderSection studyId={studyId} faqs={faqs} />
    ) : (
      <EditableGroups faqs={faqs} onEdit={openEditor} />
    );
  };

  return (
    <Screen
      title={t('faqs.title')}
      actions={<ActionMenu title={t('faqs.title')} actions={actions} />}
      footer={
        isReordering && (
          <Button label={t('common.done')} onPress={() => setMode('list')} />
        )
      }
      fab={
        !isReordering && (
          <Fab
            label={t('faqs.admin.add')}
            disabled={isOffline}
            onPress={() => openEditor()}
          />
        )
      }
      {...refreshProps}
    >
      <QueryView query={faqsQuery}>{renderFaqs}</QueryView>
      <CopyFaqsDialog
        studyId={studyId}
        visible={mode === 'copy'}
        onDismiss={() => setMode('list')}
      />
    </Screen>
  );
};

export default FaqAdminScreen;
