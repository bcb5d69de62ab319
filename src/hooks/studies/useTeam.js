import { useQuery } from '@tanstack/react-query';

import {
  createInvitation,
  deleteInvitation,
  fetchTeam,
  removeMember,
} from '../../api/team';
import { useAccount } from '../../contexts/AccountContext';
import { useAccountMutation } from '../useAccountMutation';

const useTeamMutation = mutationFn =>
  useAccountMutation({ mutationFn, invalidates: ['team', 'studies'] });

export const useTeam = studyId => {
  const { http } = useAccount();
  return useQuery({
    queryKey: ['team', studyId],
    queryFn: () => fetchTeam(http, studyId),
  });
};

export const useCreateInvitation = () => useTeamMutation(createInvitation);

export const useDeleteInvitation = () => useTeamMutation(deleteInvitation);

export const useRemoveMember = () => useTeamMutation(removeMember);
