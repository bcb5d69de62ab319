import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmProvider';

/**
 * Asks before the screen closes while `isDirty`, and calls `onDiscard` if the
 * user agrees. Returns `allowLeave`, to call before navigating away after a save.
 */
export const useUnsavedChangesGuard = (isDirty, { onDiscard } = {}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeaveAllowedRef = useRef(false);

  const confirmDiscard = () =>
    confirm({
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      confirmLabel: t('common.unsaved.discard'),
      cancelLabel: t('common.unsaved.keepEditing'),
      isDestructive: true,
    });

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
};
