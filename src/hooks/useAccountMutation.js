import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../contexts/AccountContext';
import { invalidateResources } from '../services/queries/queryClient';

/**
 * useMutation for a request of the signed-in account.
 *
 * @param {Function} options.mutationFn Called with (http, variables).
 * @param {string[]} [options.invalidates] Resources to refetch afterwards. This
 *   follows a failure too, since a conflict or timeout means they may have changed.
 */
export const useAccountMutation = ({
  mutationFn,
  invalidates = [],
  ...options
}) => {
  const { http, queryClient } = useAccount();
  return useMutation({
    ...options,
    mutationFn: variables => mutationFn(http, variables),
    onSettled: () => {
      invalidateResources(queryClient, invalidates);
    },
  });
};
