/** A made-up weaving mill in Lahore, and its made-up people. */
export const COMPANY = {
  companyName: 'Noor Bagh Weaving',
  ownerName: 'Farah Siddiqui',
  email: 'owner@example.com',
};

export const PLACES = {
  mill: {
    name: 'Weaving mill',
    address: 'Industrial Estate, Kot Lakhpat, Lahore',
    lat: 31.4497,
    lng: 74.3266,
    radiusM: 250,
  },
  office: {
    name: 'Head office',
    address: 'Main Boulevard, Gulberg, Lahore',
    lat: 31.52,
    lng: 74.35,
    radiusM: 150,
  },
};

const SIX_DAYS = { weekdays: [1, 2, 3, 4, 5, 6], breakMin: 30, graceMin: 10 };

export const SHIFTS = {
  office: {
    ...SIX_DAYS,
    name: 'Office',
    start: '09:00',
    end: '18:00',
    breakMin: 60,
    overrides: [{ weekday: 5, start: '09:00', end: '18:00', breakMin: 120 }],
  },
  morning: { ...SIX_DAYS, name: 'Morning', start: '06:00', end: '14:00' },
  evening: { ...SIX_DAYS, name: 'Evening', start: '14:00', end: '22:00' },
  night: { ...SIX_DAYS, name: 'Night', start: '22:00', end: '06:00' },
};

/** The looms never stop: three crews take these in turn, six days each and then a day off. */
export const ROTATION = ['morning', 'evening', 'night'] as const;

export interface Character {
  name: string;
  code: string;
  phone: string;
  rupees: number;
  /** The mill punches at its kiosk, and the office on phones. */
  place: keyof typeof PLACES;
  shift: keyof typeof SHIFTS;
  woman?: boolean;
  rotates?: boolean;
  role?: 'manager';
  fieldWorker?: boolean;
  checksFace?: boolean;
}

const office = { place: 'office', shift: 'office' } as const;
const sales = { ...office, fieldWorker: true } as const;
const mill = { place: 'mill', checksFace: true } as const;
const crewA = { ...mill, shift: 'morning', rotates: true } as const;
const crewB = { ...crewA, shift: 'evening' } as const;
const crewC = { ...crewA, shift: 'night' } as const;

const PEOPLE = {
  imran: { name: 'Imran Qureshi', rupees: 145_000, ...office, role: 'manager' },
  ayesha: { name: 'Ayesha Malik', rupees: 78_000, ...office, woman: true },
  bilal: { name: 'Bilal Ahmed', rupees: 65_000, ...sales },
  danish: { name: 'Danish Raza', rupees: 62_000, ...sales },
  hina: { name: 'Hina Shahid', rupees: 85_000, ...office, checksFace: true, woman: true },
  maryam: { name: 'مریم یوسف', rupees: 58_000, ...office, checksFace: true, woman: true },
  sunil: { name: 'Sunil Masih', rupees: 52_000, ...office, checksFace: true },
  zainab: { name: 'Syeda Zainab Fatima Gardezi', rupees: 95_000, ...office, woman: true },
  ghulam: { name: 'غلام رسول', rupees: 56_000, ...crewA },
  asif: { name: 'Asif Mehmood', rupees: 44_000, ...crewA },
  javed: { name: 'Javed Anwar', rupees: 42_000, ...crewA },
  nadeem: { name: 'Nadeem Abbas', rupees: 40_000, ...crewA },
  tariq: { name: 'Tariq Bashir', rupees: 56_000, ...crewB },
  rafiq: { name: 'محمد رفیق', rupees: 44_000, ...crewB },
  kashif: { name: 'Kashif Nawaz', rupees: 42_000, ...crewB },
  usman: { name: 'Usman Ghani', rupees: 40_000, ...crewB },
  shahid: { name: 'Shahid Latif', rupees: 56_000, ...crewC },
  waseem: { name: 'Waseem Haider', rupees: 44_000, ...crewC },
  ditta: { name: 'اللہ دتہ', rupees: 42_000, ...crewC },
  faisal: { name: 'Faisal Rehman', rupees: 40_000, ...crewC },
  rukhsana: { name: 'رخسانہ بی بی', rupees: 41_000, ...mill, shift: 'morning', woman: true },
  nasreen: { name: 'Nasreen Akhtar', rupees: 41_000, ...mill, shift: 'morning', woman: true },
  saima: { name: 'Saima Parveen', rupees: 46_000, ...mill, shift: 'morning', woman: true },
  gul: { name: 'Gul Zaman Khan', rupees: 43_000, ...mill, shift: 'night' },
} satisfies Record<string, Omit<Character, 'code' | 'phone'>>;

export type Who = keyof typeof PEOPLE;

export const CAST = Object.fromEntries(
  Object.entries(PEOPLE).map(([who, person], index): [string, Character] => [
    who,
    { ...person, code: `NB-${101 + index}`, phone: `0300 0000${101 + index}` },
  ]),
) as Record<Who, Character>;

export const LOGINS = {
  owner: COMPANY.email,
  manager: CAST.imran.phone,
  worker: CAST.ayesha.phone,
  fieldWorker: CAST.bilal.phone,
};
