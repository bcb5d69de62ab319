import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import { MAX_SEVERITY } from '../../utils/diary/entries';
import { Field, Text, Touchable } from '../common';

const SEVERITIES = Array.from(
  { length: MAX_SEVERITY },
  (_, index) => index + 1,
);

const SeverityOption = ({ severity, isSelected, onPress }) => {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const name = t(`diary.severity.names.${severity}`);
  const optionColors = {
    backgroundColor: isSelected ? tones.warning.background : colors.surface,
    borderColor: isSelected ? tones.warning.foreground : colors.outline,
  };
  return (
    <Touchable
      role="radio"
      aria-label={t('diary.severity.summary', { severity, name })}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected, optionColors]}
    >
      <Text variant="section" color={isSelected ? 'warning' : 'text'}>
        {severity}
      </Text>
    </Touchable>
  );
};

const SeverityField = ({ control }) => {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'severity' });
  const label = t('diary.editor.severity');

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {SEVERITIES.map(severity => (
          <SeverityOption
            key={severity}
            severity={severity}
            isSelected={severity === field.value}
            onPress={() => field.onChange(severity)}
          />
        ))}
      </View>
      <View aria-hidden style={styles.row}>
        <Text variant="secondary" style={styles.scaleEnd}>
          {t('diary.severity.names.1')}
        </Text>
        <Text variant="secondary" align="right" style={styles.scaleEnd}>
          {t(`diary.severity.names.${MAX_SEVERITY}`)}
        </Text>
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
  },
  selected: { borderWidth: 2 },
  scaleEnd: { flex: 1 },
});

export default SeverityField;
