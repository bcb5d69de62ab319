import {
  redeemEnrolmentCode,
  redeemInvitationCode,
} from '../../api/codeRedemption';
import { useAccount } from '../../contexts/AccountContext';
import { getMeQuery, setMe } from '../../services/queries/me';
import { useAccountMutation } from '../useAccountMutation';

/** The new enrolment joins the cached profile at once, which switches the navigator. */
export const useRedeemEnrolmentCode = () => {
  const account = useAccount();

  const addEnrolment = enrolment => {
    if (account.isClosed) {
      return;
    }
    const me = account.queryClient.getQueryData(getMeQuery(account).queryKey);
    const otherEnrolments = me.enrolments.filter(
      ({ id }) => id !== enrolment.id,
    );
    setMe(account, { ...me, enrolments: [...otherEnrolments, enrolment] });
  };

  return useAccountMutation({
    mutationFn: redeemEnrolmentCode,
    invalidates: ['me', 'visits', 'documents', 'faqs', 'notifications'],
    onSuccess: addEnrolment,
  });
};

export const useRedeemInvitationCode = () =>
  useAccountMutation({
    mutationFn: redeemInvitationCode,
    invalidates: ['studies'],
  });
