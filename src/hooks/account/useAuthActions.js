import {
  confirmPasswordReset,
  requestPasswordReset,
} from '../../api/accountSecurity';
import { registerWithInvitation } from '../../api/codeRedemption';
import { useLocale } from '../useLocale';
import { useSession } from './useSession';

/** Returns the requests of the signed-out screens. Those that yield a token sign in. */
export const useAuthActions = () => {
  const { publicHttp, signIn, register, startSession } = useSession();
  const { language } = useLocale();
  return {
    signIn,
    register,
    requestPasswordReset: email => requestPasswordReset(publicHttp, email),
    resetPassword: async reset =>
      startSession(await confirmPasswordReset(publicHttp, reset)),
    acceptInvitation: async registration =>
      startSession(
        await registerWithInvitation(publicHttp, { ...registration, language }),
      ),
  };
};
