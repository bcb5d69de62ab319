import { i18n } from '../../i18n';
import { parseCount } from '../durations';

export const createDayCountRules = max => ({
  validate: text =>
    parseCount(text) <= max || i18n.t('protocol.invalidDayCount', { max }),
});

export const toTemplateFormValues = template => ({
  title: template.title,
  direction: template.dayOffset < 0 ? 'before' : 'after',
  dayCount: String(Math.abs(template.dayOffset)),
  windowBeforeDays: String(template.windowBeforeDays),
  windowAfterDays: String(template.windowAfterDays),
  startTime: template.startTime,
  durationMin: template.durationMin,
  location: template.location,
  directionsDocId: template.directionsDocId,
  instructions: template.instructions,
});

const BLANK_TEMPLATE = {
  dayOffset: 0,
  windowBeforeDays: 0,
  windowAfterDays: 0,
  startTime: '09:00',
  durationMin: 60,
  location: '',
  directionsDocId: null,
};

/** A new template takes its window, time and location from previousTemplate, if there is one. */
export const createTemplateFormValues = (
  previousTemplate = BLANK_TEMPLATE,
) => ({
  ...toTemplateFormValues(previousTemplate),
  title: '',
  dayCount: '',
  instructions: [],
});

export const toTemplateFields = ({ direction, dayCount, ...values }) => ({
  ...values,
  dayOffset: parseCount(dayCount) * (direction === 'before' ? -1 : 1),
  windowBeforeDays: parseCount(values.windowBeforeDays),
  windowAfterDays: parseCount(values.windowAfterDays),
  instructions: values.instructions.map(({ text, remindOffsetMin }) => ({
    text,
    remindOffsetMin,
  })),
});
