import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../../components/common';
import { logError } from '../../utils/logError';
import { useDiary, useDiaryLock } from './useDiary';
import { useResetDiary } from './useDiaryQueries';

/** The lock switch and "Delete diary". `passwordDialog` holds PasswordDialog's props. */
export const useDiarySettings = () => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const diary = useDiary();
  const lock = useDiaryLock();
  const resetDiary = useResetDiary();
  const [enableResult, setEnableResult] = useState(null);
  const [pendingAction, setPendingAction] = useState(null);

  const runAction = action =>
    action().catch(error => {
      logError('changeDiarySettings', error);
      showToast(t('diary.settings.changeFailed'), { tone: 'error' });
    });

  const runAfterUnlock = async action => {
    const result = await lock.requestUnlock();
    if (result === 'success') {
      await runAction(action);
    } else if (result === 'failed') {
      setPendingAction(() => action);
    }
  };

  const enableLock = async () => {
    const result = await lock.enable();
    setEnableResult(result);
    if (result === 'success') {
      showToast(t('diary.settings.lockEnabled'));
    }
  };

  const disableLock = async () => {
    await lock.disable();
    showToast(t('diary.settings.lockDisabled'));
  };

  const eraseDiary = async () => {
    await lock.assertUnlocked();
    await diary.erase();
    await resetDiary();
    showToast(t('diary.settings.deleted'));
  };

  const confirmDelete = async () => {
    const isConfirmed = await confirm({
      title: t('diary.settings.deleteTitle'),
      message: t('diary.settings.deleteMessage'),
      confirmLabel: t('diary.settings.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAfterUnlock(eraseDiary);
    }
  };

  return {
    lock,
    enableResult,
    confirmDelete,
    setLockEnabled: isEnabled =>
      isEnabled ? runAction(enableLock) : runAfterUnlock(disableLock),
    passwordDialog: pendingAction && {
      onUnlock: () => runAction(pendingAction),
      onDismiss: () => setPendingAction(null),
    },
  };
};
