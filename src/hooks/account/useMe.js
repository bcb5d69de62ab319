import { useQuery } from '@tanstack/react-query';

import { updateMe } from '../../api/me';
import { useAccount } from '../../contexts/AccountContext';
import { getMeQuery, setMe } from '../../services/queries/me';
import { useAccountMutation } from '../useAccountMutation';

export const useMeQuery = () => useQuery(getMeQuery(useAccount()));

/** Returns the profile. Signed-in screens mount only once it has loaded. */
export const useMe = () => useMeQuery().data;

export const useActiveEnrolments = () =>
  useMe().enrolments.filter(enrolment => enrolment.status === 'active');

export const useUpdateMe = () => {
  const account = useAccount();
  return useAccountMutation({
    mutationFn: updateMe,
    onSuccess: me => setMe(account, me),
  });
};
