import { changePassword, revokeOtherSessions } from '../api/accountSecurity';
import { useAccount } from '../contexts/AccountContext';
import { usePlatform } from '../contexts/PlatformContext';
import { deleteAccount } from '../services/deleteAccount';
import { useAccountMutation } from './useAccountMutation';

export const useChangePassword = () =>
  useAccountMutation({ mutationFn: changePassword });

export const useRevokeOtherSessions = () =>
  useAccountMutation({ mutationFn: revokeOtherSessions });

/** Returns a function that takes the password and rejects if the server refuses. */
export const useDeleteAccount = () => {
  const platform = usePlatform();
  const account = useAccount();
  return password => deleteAccount({ platform, account, password });
};
