import type { Translation } from '@paband/core/messages/translation';
import { DAY } from '@paband/core/time/dates';

interface LetterFacts {
  isReset: boolean;
  /** In milliseconds. An invite may have waited days for its turn. */
  timeLeft: number;
  companyName: string;
  code: string;
  publicUrl: string | null;
}

interface Wording {
  subject: string;
  gist: Translation;
  advice: Translation;
  page: string;
}

function inviteWording({ companyName, code, timeLeft }: LetterFacts): Wording {
  const days = Math.max(1, Math.round(timeLeft / DAY));
  const term = days === 1 ? '1 day' : `${days} days`;
  return {
    subject: `${companyName} invites you to Paband | پابند میں دعوت`,
    gist: {
      en: `${companyName} invites you to Paband. Your code, good for ${term}: ${code}`,
      ur: `پابند کا دعوتی کوڈ، ${days} دن کے لیے: ${code}`,
    },
    advice: {
      en: 'Open Paband, choose "I have an invite code", enter the code and choose a password.',
      ur: 'پابند کھولیں، ”میرے پاس دعوتی کوڈ ہے“ چنیں، کوڈ لکھیں اور اپنا پاس ورڈ رکھیں۔',
    },
    page: 'invite',
  };
}

function resetWording({ companyName, code }: LetterFacts): Wording {
  return {
    subject: `Reset your Paband password at ${companyName} | نیا پاس ورڈ`,
    gist: {
      en: `Your Paband reset code at ${companyName}, good for 1 hour: ${code}`,
      ur: `پابند میں نیا پاس ورڈ رکھنے کا کوڈ، ایک گھنٹے کے لیے: ${code}`,
    },
    advice: {
      en: 'Tell it to nobody. If you did not ask for it, ignore this: your password is unchanged.',
      ur: 'یہ کوڈ کسی کو نہ بتائیں۔ اگر آپ نے نہیں مانگا تو اسے نظر انداز کریں، آپ کا پاس ورڈ وہی ہے۔',
    },
    page: 'reset',
  };
}

/** In both languages, since the server cannot know which the reader prefers. */
export function letterFor(facts: LetterFacts): { subject: string; text: string; sms: string } {
  const { subject, gist, advice, page } = (facts.isReset ? resetWording : inviteWording)(facts);
  // The code stays out of the link, which proxies and browsers would keep.
  const link = facts.publicUrl ? [new URL(`/app/${page}`, facts.publicUrl).href] : [];
  return {
    subject,
    text: [gist.en, advice.en, ...link, gist.ur, advice.ur].join('\n\n'),
    sms: [gist.en, gist.ur, ...link].join('\n'),
  };
}
