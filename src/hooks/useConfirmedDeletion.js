import { useConfirm } from '../components/common';
import { useErrorToast } from './useErrorToast';

/**
 * Returns a function that asks for confirmation with confirmOptions, then awaits
 * deleteItem and shows its rejection in a toast.
 */
export const useConfirmedDeletion = () => {
  const confirm = useConfirm();
  const showError = useErrorToast();
  return async (confirmOptions, deleteItem) => {
    if (await confirm({ ...confirmOptions, isDestructive: true })) {
      await deleteItem().catch(showError);
    }
  };
};
