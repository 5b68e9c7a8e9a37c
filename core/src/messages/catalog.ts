import { accountMessages } from './accounts';
import { generalMessages } from './general';
import { kioskMessages } from './kiosk';
import { payrollMessages } from './payroll';
import { peopleMessages } from './people';
import { punchMessages } from './punches';
import { scheduleMessages } from './schedules';
import { timesheetMessages } from './timesheet';
import type { Language } from './translation';
import { verificationMessages } from './verification';

const catalog = {
  ...generalMessages,
  ...accountMessages,
  ...peopleMessages,
  ...scheduleMessages,
  ...punchMessages,
  ...timesheetMessages,
  ...verificationMessages,
  ...kioskMessages,
  ...payrollMessages,
};

/** Names a refusal or a field's error, on the server and in the app alike. */
export type MessageCode = keyof typeof catalog;
export type MessageValues = Record<string, string | number>;

export function isMessageCode(code: string): code is MessageCode {
  return Object.hasOwn(catalog, code);
}

export function messageText(code: MessageCode, language: Language, values?: MessageValues): string {
  return catalog[code][language].replace(/{{(\w+)}}/g, (_mark, name: string) =>
    String(values?.[name] ?? ''),
  );
}
