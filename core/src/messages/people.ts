import type { Translation } from './translation';

export const peopleMessages = {
  latitude_range: {
    en: 'Enter a latitude from -90 to 90.',
    ur: 'عرض البلد منفی 90 سے 90 تک لکھیں۔',
  },
  longitude_range: {
    en: 'Enter a longitude from -180 to 180.',
    ur: 'طول البلد منفی 180 سے 180 تک لکھیں۔',
  },
  radius_range: {
    en: 'Enter a radius from 50 to 2,000 m.',
    ur: 'دائرہ 50 سے 2,000 میٹر تک رکھیں۔',
  },
  salary_range: {
    en: 'Enter a salary from Rs 0 to Rs 100,000,000.',
    ur: 'تنخواہ صفر سے دس کروڑ روپے تک لکھیں۔',
  },
} satisfies Record<string, Translation>;
