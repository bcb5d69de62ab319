import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { spacing } from '../../theme';
import { CODE_LENGTH, normalizeCode } from '../../utils/codes';
import { FieldBox } from './Field';
import Text from './Text';
import { useHasLargeText } from './useTextScale';

const CELL_GROUPS = [
  [0, 1, 2, 3],
  [4, 5, 6, 7],
];

/** One invisible TextInput over eight cells, so that paste and autofill work. */
const CodeInput = ({
  label,
  value,
  onChange,
  onSubmit,
  hasError,
  ...inputProps
}) => {
  const isRow = !useHasLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  const renderCell = index => (
    <FieldBox
      key={index}
      hasError={hasError}
      isFocused={isFocused && index === activeIndex}
      style={styles.cell}
    >
      <Text variant="headline">{value[index] ?? ' '}</Text>
    </FieldBox>
  );

  return (
    <View>
      <View aria-hidden style={[styles.groups, isRow && styles.row]}>
        {CELL_GROUPS.map(indexes => (
          <View key={indexes[0]} style={[styles.group, isRow && styles.column]}>
            {indexes.map(renderCell)}
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        spellCheck={false}
        caretHidden
        returnKeyType="done"
        {...inputProps}
        value={value}
        onChangeText={text => onChange(normalizeCode(text))}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  groups: { gap: spacing.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  group: { flexDirection: 'row', gap: spacing.xs },
  cell: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    paddingLeft: 0,
    borderRadius: spacing.md,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less. The small
  // font keeps the text at the left edge, so a tap puts the caret at its end.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    fontSize: 1,
  },
});

export default CodeInput;
