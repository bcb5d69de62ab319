import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';
import InputBox from './InputBox';
import { useHasLargeText } from './useTextScale';

const SearchField = ({ label, value, onChangeText, ...inputProps }) => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={hasLargeText ? t('common.search') : label}
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      {...inputProps}
      value={value}
      onChangeText={onChangeText}
      accessory={
        value ? (
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
    />
  );
};

export default SearchField;
