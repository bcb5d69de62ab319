import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { parseDuration, splitDuration } from '../../utils/durations';
import { Columns, Field, FilterPills, Stack, TextField } from '../common';

/**
 * Presets and one input for each of units. `value` is minutes, and NaN while an
 * input holds anything but a whole number.
 */
const DurationInput = ({
  label,
  value,
  onChange,
  presetsMin,
  units,
  zeroLabel,
  error,
}) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [textsByUnit, setTextsByUnit] = useState(() =>
    splitDuration(value, units),
  );

  const changeTexts = nextTexts => {
    setTextsByUnit(nextTexts);
    onChange(parseDuration(nextTexts));
  };

  return (
    <Field label={label} error={error}>
      <Stack>
        <FilterPills
          label={label ?? t('coordinator.duration.presets')}
          options={presetsMin.map(presetMin => ({
            value: presetMin,
            label: presetMin === 0 ? zeroLabel : formatDuration(presetMin),
          }))}
          value={value}
          onChange={presetMin => changeTexts(splitDuration(presetMin, units))}
        />
        <Columns>
          {units.map(unit => (
            <TextField
              key={unit}
              label={t(`coordinator.duration.${unit}`)}
              value={textsByUnit[unit]}
              onChangeText={text =>
                changeTexts({ ...textsByUnit, [unit]: text })
              }
              placeholder="0"
              inputMode="numeric"
              selectTextOnFocus
            />
          ))}
        </Columns>
      </Stack>
    </Field>
  );
};

export default DurationInput;
