import { useNavigation } from '@react-navigation/native';

import { useToast, useUnsavedChangesGuard } from '../components/common';

/** Asks before leaving while isDirty, and returns a function that leaves with a toast instead. */
export const useCloseEditor = isDirty => {
  const navigation = useNavigation();
  const showToast = useToast();
  const allowLeave = useUnsavedChangesGuard(isDirty);
  return message => {
    showToast(message);
    allowLeave();
    navigation.goBack();
  };
};
