import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRemoveDocument } from '../../hooks/documents/useStudyDocuments';
import { useConfirmedDeletion } from '../../hooks/useConfirmedDeletion';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ActionMenu, useToast } from '../common';

const DocumentMenu = ({ document }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmedDeletion();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const removal = useRemoveDocument();

  const removeAndClose = async () => {
    await removal.mutateAsync(document.id);
    showToast(t('documents.admin.removed'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const confirmAndRemove = () =>
    confirmDeletion(
      {
        title: t('documents.admin.removeTitle'),
        message: t('documents.admin.removeMessage', { title: document.title }),
        confirmLabel: t('common.remove'),
      },
      removeAndClose,
    );

  const actions = [
    {
      label: t('documents.admin.edit'),
      icon: 'create-outline',
      disabled: isOffline,
      onPress: () => navigation.navigate('DocumentEditor', { document }),
    },
    {
      label: t('documents.admin.remove'),
      icon: 'trash-outline',
      isDestructive: true,
      disabled: isOffline,
      onPress: confirmAndRemove,
    },
  ];
  return <ActionMenu title={document.title} actions={actions} />;
};

export default DocumentMenu;
