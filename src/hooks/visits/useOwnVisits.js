import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../../contexts/AccountContext';
import { getOwnVisitsQuery } from '../../services/queries/ownVisits';

const selectItems = data => data.items;

/** Returns the query of the participant's visits, ordered by start. */
export const useOwnVisits = () =>
  useQuery({ ...getOwnVisitsQuery(useAccount()), select: selectItems });
