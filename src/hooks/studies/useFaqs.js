import { useQuery } from '@tanstack/react-query';

import {
  copyFaqs,
  createFaq,
  deleteFaq,
  fetchFaqs,
  reorderFaqs,
  updateFaq,
} from '../../api/faqs';
import { useAccount } from '../../contexts/AccountContext';
import { useAccountMutation } from '../useAccountMutation';
import { useSaveRow } from '../useSaveRow';

const useFaqMutation = (mutationFn, options) =>
  useAccountMutation({ mutationFn, invalidates: ['faqs'], ...options });

export const useOwnFaqs = () => {
  const { http } = useAccount();
  return useQuery({
    queryKey: ['faqs', 'own'],
    queryFn: () => fetchFaqs(http),
    meta: { persist: true },
  });
};

export const useStudyFaqs = studyId => {
  const { http } = useAccount();
  return useQuery({
    queryKey: ['faqs', studyId],
    queryFn: () => fetchFaqs(http, studyId),
  });
};

export const useSaveFaq = existingFaq =>
  useSaveRow({
    existingRow: existingFaq,
    createRow: createFaq,
    updateRow: updateFaq,
    invalidates: ['faqs'],
  });

export const useDeleteFaq = () => useFaqMutation(deleteFaq);

export const useCopyFaqs = () => useFaqMutation(copyFaqs);

/** Takes the study's FAQs in their new order, and shows that order at once. */
export const useReorderFaqs = studyId => {
  const { queryClient } = useAccount();
  const queryKey = ['faqs', studyId];
  return useFaqMutation(
    (http, faqs) =>
      reorderFaqs(http, { studyId, faqIds: faqs.map(faq => faq.id) }),
    {
      // A shared scope sends quick successive moves in order.
      scope: { id: `reorderFaqs:${studyId}` },
      onMutate: faqs => {
        const previousFaqs = queryClient.getQueryData(queryKey);
        queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(queryKey, faqs);
        return previousFaqs;
      },
      onError: (error, faqs, previousFaqs) =>
        queryClient.setQueryData(queryKey, previousFaqs),
    },
  );
};
