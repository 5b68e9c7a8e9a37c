import type { Translation } from './translation';

export const accountMessages = {
  retention_range: { en: 'Enter from 7 to 3,650 days.', ur: '7 سے 3,650 دن تک لکھیں۔' },
} satisfies Record<string, Translation>;
