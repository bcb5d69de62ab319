import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH } from '../../utils/codes';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button, CodeInput, Notice, Stack } from '../common';

const describeRefusal = (t, error, helpByCause) => {
  if (error.code === 'code_expired') {
    return { title: getErrorMessage(error), message: helpByCause.expired };
  }
  if (error.code === 'not_found' || error.fields?.code) {
    return { title: t('auth.codeUnknown'), message: helpByCause.unknown };
  }
  return { message: getErrorMessage(error) };
};

/**
 * @param props.mutation Redeems a code.
 * @param {{expired: string, unknown: string}} props.helpByCause What to do about a refused code.
 */
const CodeRedemptionForm = ({
  label,
  submitLabel,
  helpByCause,
  mutation,
  onRedeemed,
}) => {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState(null);

  const changeCode = nextCode => {
    setCode(nextCode);
    setFailure(null);
  };

  const submitCode = () => {
    if (code.length < CODE_LENGTH) {
      setFailure({ title: t('auth.codeIncomplete') });
    } else if (!mutation.isPending) {
      setFailure(null);
      mutation
        .mutateAsync(code)
        .then(onRedeemed, error =>
          setFailure(describeRefusal(t, error, helpByCause)),
        );
    }
  };

  // A failure without a title is about the connection or account, not the code.
  return (
    <>
      <Stack>
        <CodeInput
          label={label}
          value={code}
          hasError={Boolean(failure?.title)}
          onChange={changeCode}
          onSubmit={submitCode}
        />
        {failure && <Notice tone="error" {...failure} />}
      </Stack>
      <Button
        label={submitLabel}
        loading={mutation.isPending}
        onPress={submitCode}
      />
    </>
  );
};

export default CodeRedemptionForm;
