import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRemoveDocument } from '../../hooks/documents/useStudyDocuments';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsOffline } from '../../hooks/useIsOffline';
import { ActionMenu, useConfirm, useToast } from '../common';

const DocumentMenu = ({ document }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const removal = useRemoveDocument();

  const confirmAndRemove = async () => {
    const isConfirmed = await confirm({
      title: t('documents.admin.removeTitle'),
      message: t('documents.admin.removeMessage', { title: document.title }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await removal.mutateAsync(document.id);
      showToast(t('documents.admin.removed'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      showError(error);
    }
  };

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
