import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { setRangeEnd, setRangeStart } from '../../utils/diary/shareRange';
import { Columns, DateField, FilterPills, Text } from '../common';

const PRESETS = ['sinceLastVisit', 'thisMonth', 'all'];

/** Takes the result of useShareRange as its props. */
const ShareRangePicker = ({
  range,
  preset,
  hasLastVisit,
  selectPreset,
  selectRange,
}) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getDateProps = date => ({
    value: date,
    text: formatDate(date, 'shortWithYear'),
    icon: null,
  });

  return (
    <>
      <FilterPills
        label={t('diary.share.rangeLabel')}
        options={PRESETS.map(value => ({
          value,
          label: t(`diary.share.presets.${value}`),
        }))}
        value={preset}
        onChange={selectPreset}
      />
      <Columns>
        <DateField
          {...getDateProps(range.startDate)}
          label={t('diary.share.from')}
          onChange={date => selectRange(setRangeStart(range, date))}
        />
        <DateField
          {...getDateProps(range.endDate)}
          label={t('diary.share.to')}
          onChange={date => selectRange(setRangeEnd(range, date))}
        />
      </Columns>
      {preset === 'sinceLastVisit' && !hasLastVisit && (
        <Text variant="secondary">{t('diary.share.noLastVisit')}</Text>
      )}
    </>
  );
};

export default ShareRangePicker;
