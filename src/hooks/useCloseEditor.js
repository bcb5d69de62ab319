import { useNavigation } from '@react-navigation/native';

import { useToast, useUnsavedChangesGuard } from '../components/common';

/**
 * Asks before leaving while isDirty, and returns a function that leaves with a
 * toast instead. guardOptions go to useUnsavedChangesGuard.
 */
export const useCloseEditor = (isDirty, guardOptions) => {
  const navigation = useNavigation();
  const showToast = useToast();
  const allowLeave = useUnsavedChangesGuard(isDirty, guardOptions);
  return (message, navigateAway = () => navigation.goBack()) => {
    showToast(message);
    allowLeave();
    navigateAway();
  };
};
