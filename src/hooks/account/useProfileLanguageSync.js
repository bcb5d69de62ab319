import { useEffect } from 'react';

import { useIsOffline } from '../useIsOffline';
import { useLocale } from '../useLocale';
import { useMeQuery, useUpdateMe } from './useMe';

/** Tells the server the app's language, which mail and push messages follow. */
export const useProfileLanguageSync = () => {
  const { language } = useLocale();
  const profileLanguage = useMeQuery().data?.language;
  const isOffline = useIsOffline();
  const { mutate, variables } = useUpdateMe();
  // Sending each choice once keeps two phones from overwriting each other in a loop.
  const isSent = variables?.language === language;
  const isOutdated = profileLanguage && profileLanguage !== language;

  useEffect(() => {
    if (isOutdated && !isSent && !isOffline) {
      mutate({ language });
    }
  }, [isOutdated, isSent, isOffline, language, mutate]);
};
