import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from './Button';
import Dialog from './Dialog';

const ConfirmContext = createContext(null);

/**
 * Returns `confirm({title, message, confirmLabel, cancelLabel, isDestructive})`,
 * which resolves to true only when the user presses the confirm button.
 */
export const useConfirm = () => useContext(ConfirmContext);

const ConfirmProvider = ({ children }) => {
  const { t } = useTranslation();
  const [request, setRequest] = useState(null);

  const confirm = useCallback(
    options => new Promise(resolve => setRequest({ ...options, resolve })),
    [],
  );

  const settleRequest = isConfirmed => {
    setRequest(null);
    request.resolve(isConfirmed);
  };

  return (
    <ConfirmContext.Provider value={confirm}>
      {children}
      {request && (
        <Dialog
          visible
          title={request.title}
          message={request.message}
          onDismiss={() => settleRequest(false)}
          actions={
            <>
              <Button
                variant={request.isDestructive ? 'danger' : 'primary'}
                label={request.confirmLabel ?? t('common.continue')}
                onPress={() => settleRequest(true)}
              />
              <Button
                variant="outline"
                label={request.cancelLabel ?? t('common.cancel')}
                onPress={() => settleRequest(false)}
              />
            </>
          }
        />
      )}
    </ConfirmContext.Provider>
  );
};

export default ConfirmProvider;
