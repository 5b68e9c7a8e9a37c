import type { AuditChange, AuditValue } from '@paband/core/api/audit';
import { instant, isRealDate, month } from '@paband/core/input/fields';
import {
  formatDate,
  formatDateTimeAt,
  formatMoney,
  formatMonth,
  formatWeekday,
} from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { en } from '../../i18n/locales/en';

/** The fields whose values are our own terms, each with where their words are. */
const VOCABULARIES: Record<string, string> = {
  role: 'common:role',
  verify: 'common:verifyMode',
  kind: 'common:verifyMode',
  type: 'common:punchType',
  requestedType: 'common:punchType',
  status: 'common:requestStatus',
  basisDays: 'company:audit.value',
  latePolicy: 'company:audit.value',
};

// A newer server may log terms that this app has no words for yet.
function wordsFor(group: string, term: string): string {
  return i18n.t(`${group}.${term}`, { defaultValue: term });
}

function withLocalWeekdays(logged: string): string {
  return logged.replace(/[A-Za-z]+/g, word => {
    const weekday = en.common.calendar.shortWeekdays.indexOf(word);
    return weekday < 0 ? word : formatWeekday(weekday);
  });
}

function describeValue(field: string, value: AuditValue): string {
  if (value === null || value === '') return i18n.t('company:audit.value.empty');
  if (typeof value === 'boolean') return i18n.t(value ? 'yes' : 'no');
  if (typeof value === 'number') return /paisa$/i.test(field) ? formatMoney(value) : String(value);
  const vocabulary = VOCABULARIES[field];
  if (vocabulary) return wordsFor(vocabulary, value);
  if (field === 'code' || field === 'name') return value;
  if (field === 'weekdays' || field === 'overrides') return withLocalWeekdays(value);
  if (month.isValidSync(value, { strict: true })) return formatMonth(value);
  if (isRealDate(value)) return formatDate(value);
  return instant.isValidSync(value) ? formatDateTimeAt(value) : value;
}

function describeChange({ field, before, after }: AuditChange): string {
  const shape = before === null ? 'set' : after === null ? 'cleared' : 'changed';
  return i18n.t(`company:audit.change.${shape}`, {
    field: wordsFor('company:audit.field', field),
    before: describeValue(field, before),
    after: describeValue(field, after),
  });
}

/** An edit gets a line for each field. The many fields of a new record run on. */
export function describeChanges(changes: AuditChange[]): string {
  const isEdit = changes.some(({ before, after }) => before !== null && after !== null);
  return changes.map(describeChange).join(isEdit ? '\n' : ' · ');
}
