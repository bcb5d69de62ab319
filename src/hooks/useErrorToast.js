import { useToast } from '../components/common';
import { getErrorMessage } from '../utils/errorMessages';

/** Returns a function that shows the user-facing message of an error in a toast. */
export const useErrorToast = () => {
  const showToast = useToast();
  return error => showToast(getErrorMessage(error), { tone: 'error' });
};
