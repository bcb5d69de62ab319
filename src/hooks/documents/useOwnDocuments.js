import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../../contexts/AccountContext';
import { recordOpening } from '../../services/documents/openings';
import { getOwnDocumentsQuery } from '../../services/queries/ownDocuments';
import { sortDocuments } from '../../utils/documents';
import { omitWithdrawn } from '../../utils/enrolments';
import { useMe } from '../account/useMe';

/** Returns the query of the participant's documents. `options` go to useQuery. */
export const useOwnDocuments = options => {
  const me = useMe();
  return useQuery({
    ...getOwnDocumentsQuery(useAccount()),
    ...options,
    select: documents => sortDocuments(omitWithdrawn(documents, me)),
  });
};

/** Returns a function that takes the displayed copy. */
export const useRecordOpening = () => {
  const account = useAccount();
  return copy => recordOpening(account, copy);
};
