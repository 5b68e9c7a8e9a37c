import type { SequenceFault } from '@paband/core/attendance/trial';
import { messageText, type MessageCode } from '@paband/core/messages/catalog';
import type { Language } from '@paband/core/messages/translation';
import { localTime } from '@paband/core/time/dates';
import { Problem } from '../http/problem';

/** Why a punch cannot be made to count. */
export type Refusal = MessageCode | SequenceFault;

/** A fault keeps the code that sync gives it, and its message names the cause. */
export function explain(
  refusal: Refusal,
  language: Language,
): { code: MessageCode; message: string } {
  if (typeof refusal === 'string')
    return { code: refusal, message: messageText(refusal, language) };
  const { cause, punch } = refusal;
  return {
    code: cause === 'duplicate' ? cause : 'bad_sequence',
    message: messageText(`sequence_${cause}`, language, { time: localTime(punch.at) }),
  };
}

export function conflict(refusal: Refusal, language: Language): Problem {
  const { code, message } = explain(refusal, language);
  return new Problem(409, code, { extra: { detail: message } });
}
