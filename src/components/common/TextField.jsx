import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Field from './Field';
import IconButton from './IconButton';
import InputBox from './InputBox';

const PasswordInput = inputProps => {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <InputBox
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
      secureTextEntry={!isRevealed}
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.hideTyping' : 'common.showTyping')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
};

/** Other props, `ref` included, go to the TextInput. */
const TextField = ({
  label,
  error,
  hint,
  isPassword,
  style,
  ...inputProps
}) => {
  const Input = isPassword ? PasswordInput : InputBox;
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        hasError={Boolean(error)}
        {...inputProps}
      />
    </Field>
  );
};

export default TextField;
