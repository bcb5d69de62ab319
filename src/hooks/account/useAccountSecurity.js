import {
  changePassword,
  revokeOtherSessions,
  verifyPassword,
} from '../../api/accountSecurity';
import { useAccountMutation } from '../useAccountMutation';

export const useChangePassword = () =>
  useAccountMutation({ mutationFn: changePassword });

export const useRevokeOtherSessions = () =>
  useAccountMutation({ mutationFn: revokeOtherSessions });

/** Returns a mutation that takes the password and rejects if it is wrong. */
export const useVerifyPassword = () =>
  useAccountMutation({ mutationFn: verifyPassword });
