import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { sizes, spacing, typography, useTheme } from '../../theme';
import { FieldBox } from './Field';

/** A TextInput in a FieldBox, with an optional `accessory` button at its end. */
const InputBox = ({
  icon,
  hasError,
  accessory,
  disabled,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox
      icon={icon}
      iconColor="textSecondary"
      hasError={hasError}
      isFocused={isFocused}
      style={disabled && { borderColor: colors.divider }}
    >
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        readOnly={disabled}
        aria-invalid={hasError}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          accessory && styles.besideAccessory,
          { color: disabled ? colors.textSecondary : colors.text },
        ]}
      />
      {accessory}
    </FieldBox>
  );
};

const styles = StyleSheet.create({
  // No lineHeight: it misaligns single-line input on iOS. FieldBox draws the
  // focus ring, so the input has no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: sizes.cardPadding,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
  besideAccessory: { paddingRight: 0 },
});

export default InputBox;
