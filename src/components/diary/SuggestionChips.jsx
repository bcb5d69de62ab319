import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../theme';
import { Field, Icon, Text, Touchable } from '../common';
import { ENTRY_APPEARANCE } from './entryAppearance';

const SuggestionChip = ({ entry, onPress }) => {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { icon, tone } = ENTRY_APPEARANCE[entry.type];
  const name = [entry.title, entry.dose].filter(Boolean).join(', ');
  return (
    <Touchable
      aria-label={t('diary.editor.suggestionLabel', { name })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: tones[tone].background }]}>
        <Icon name={icon} size={16} color={tone} />
        <Text variant="label" color={tone} style={styles.label}>
          {name}
        </Text>
      </View>
    </Touchable>
  );
};

/** Recent medications and symptoms, which fill in a new entry. */
const SuggestionChips = ({ suggestions, onSelect }) => {
  const { t } = useTranslation();
  return (
    <Field label={t('diary.editor.recent')}>
      <View style={styles.group}>
        {suggestions.map(entry => (
          <SuggestionChip
            key={entry.id}
            entry={entry}
            onPress={() => onSelect(entry)}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.hero,
  },
  label: { flexShrink: 1 },
});

export default SuggestionChips;
