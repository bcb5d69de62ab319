import { i18n } from '../i18n';
import en from '../i18n/locales/en';
import { describeFieldValue, isEmptyValue } from './fieldText';

// Fields without a label, such as ids and checksums, appear only in the CSV export.
const LABELLED_FIELD_NAMES = Object.keys(en.history.fields);

/** Returns one line for each field that an audit event set, changed or removed. */
export const describeAuditChanges = (event, formatters) => {
  const oldValues = event.oldValues ?? {};
  const newValues = event.newValues ?? {};

  const describeValue = (name, value) =>
    name === 'category' && event.entityType === 'document'
      ? i18n.t(`documents.categories.${value}`)
      : describeFieldValue(name, value, formatters);

  return LABELLED_FIELD_NAMES.flatMap(name => {
    const field = i18n.t(`history.fields.${name}`);
    if (name in oldValues && name in newValues) {
      return i18n.t('history.change', {
        field,
        oldValue: describeValue(name, oldValues[name]),
        newValue: describeValue(name, newValues[name]),
      });
    }
    const value = newValues[name] ?? oldValues[name] ?? null;
    return isEmptyValue(value)
      ? []
      : i18n.t('history.value', { field, value: describeValue(name, value) });
  });
};
