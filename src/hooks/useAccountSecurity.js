import { changePassword, revokeOtherSessions } from '../api/accountSecurity';
import { useAccountMutation } from './useAccountMutation';

export const useChangePassword = () =>
  useAccountMutation({ mutationFn: changePassword });

export const useRevokeOtherSessions = () =>
  useAccountMutation({ mutationFn: revokeOtherSessions });
