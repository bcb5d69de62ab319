import { useNavigation } from '@react-navigation/native';

import { useToast, useUnsavedChangesGuard } from '../components/common';

/** Guards unsaved changes. Returns a function that shows a toast and goes back without asking. */
export const useCloseEditor = isDirty => {
  const navigation = useNavigation();
  const showToast = useToast();
  const allowLeave = useUnsavedChangesGuard(isDirty);

  return toastMessage => {
    showToast(toastMessage);
    allowLeave();
    navigation.goBack();
  };
};
