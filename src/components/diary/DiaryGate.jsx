import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAutomaticPrompt } from '../../hooks/diary/useAutomaticPrompt';
import { useDiaryLock } from '../../hooks/diary/useDiary';
import { spacing } from '../../theme';
import { Button, EmptyState, Screen, SkeletonList, Stack } from '../common';
import PasswordDialog from './PasswordDialog';

const LockedState = () => {
  const { t } = useTranslation();
  const { hasPromptFailed, requestUnlock } = useDiaryLock();
  const [isPasswordOpen, setIsPasswordOpen] = useState(false);
  useAutomaticPrompt();

  return (
    <EmptyState
      icon="lock-closed-outline"
      badgeIcon="finger-print-outline"
      title={t('diary.lock.title')}
      message={t(`diary.lock.${hasPromptFailed ? 'failedMessage' : 'message'}`)}
    >
      <Stack gap="sm" style={styles.actions}>
        <Button label={t('diary.lock.unlock')} onPress={requestUnlock} />
        {hasPromptFailed && (
          <Button
            variant="outline"
            label={t('diary.lock.usePassword')}
            onPress={() => setIsPasswordOpen(true)}
          />
        )}
      </Stack>
      {isPasswordOpen && (
        <PasswordDialog onDismiss={() => setIsPasswordOpen(false)} />
      )}
    </EmptyState>
  );
};

/**
 * Renders `children` while the diary is unlocked, and otherwise a Screen with
 * `headerProps`. Locking unmounts the children, so state that must outlast it
 * belongs in the parent.
 */
const DiaryGate = ({ children, ...headerProps }) => {
  const { status } = useDiaryLock();
  if (status === 'unlocked') {
    return children;
  }
  return (
    <Screen {...headerProps}>
      {status === 'locked' ? <LockedState /> : <SkeletonList />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  actions: { alignSelf: 'stretch', marginTop: spacing.md },
});

export default DiaryGate;
