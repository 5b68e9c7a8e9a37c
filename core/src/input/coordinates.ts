import { plainDigits } from './digits';

export interface Coordinates {
  lat: number;
  lng: number;
}

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const SIGNED = `(-?${NUMBER})`;
const DEGREES = String.raw`([-+]?${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?`;
const LETTERS_AFTER = new RegExp(`^${DEGREES} ?[NSEW]?[,; ]+${DEGREES} ?[NSEW]?$`);
const LETTERS_BEFORE = new RegExp(`^[NSEW] ?${DEGREES}[,; ]+[NSEW] ?${DEGREES}$`);

// Best first: a link names the marked place, and also where the view happened to be centred.
const LINK_FORMS = [
  `!3d${SIGNED}!4d${SIGNED}(?!.*!3d)`,
  `mlat=${SIGNED}&mlon=${SIGNED}`,
  `(?:[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?|/place/|/search/)${SIGNED},[+ ]*${SIGNED}`,
  `(?:[?&]ll=|geo:|@)${SIGNED},${SIGNED}`,
  String.raw`#map=\d+/${SIGNED}/${SIGNED}`,
].map(form => new RegExp(form));

export function isLink(typed: string): boolean {
  return /https?:\/\/|geo:|\.[a-z]{2,}\//i.test(typed);
}

function fromLink(link: string): Coordinates | null {
  const plain = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const match = LINK_FORMS.map(form => form.exec(plain)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

function angle([degrees = '', minutes = '0', seconds = '0']: string[], letter = ''): number {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return NaN;
  const size = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return degrees.startsWith('-') || /[SW]/.test(letter) ? -size : size;
}

function fromPair(typed: string): Coordinates | null {
  const text = typed
    .toUpperCase()
    .replace(/^LAT(?:ITUDE)?[:=]?(.*?)(?:LONGITUDE|LONG?|LNG)[:=]?/s, '$1')
    .replace(/^(-?\d+),(\d+)[,; ]+(-?\d+),(\d+)$/, '$1.$2 $3.$4')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[\s()]+/g, ' ')
    .trim();
  const match = LETTERS_AFTER.exec(text) ?? LETTERS_BEFORE.exec(text);
  // Whole degrees are 100 km apart, so "31,52" is one number with a decimal comma.
  if (!match || !/[.°]/.test(text)) return null;
  const [firstLetter = 'N', secondLetter = 'E'] = text.match(/[NSEW]/g) ?? [];
  const first = angle(match.slice(1, 4), firstLetter);
  const second = angle(match.slice(4, 7), secondLetter);
  if (/[NS][EW]/.test(firstLetter + secondLetter)) return { lat: first, lng: second };
  return /[EW][NS]/.test(firstLetter + secondLetter) ? { lat: second, lng: first } : null;
}

/** A position as people paste it: two numbers, degrees and minutes, or a map link that holds one. */
export function parseCoordinates(typed: string): Coordinates | null {
  const text = plainDigits(typed);
  const point = isLink(text) ? fromLink(text) : fromPair(text);
  return point && Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : null;
}

/** Six decimals are about 10 cm. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return [lat, lng].map(degrees => degrees.toFixed(6).replace(/0{1,5}$/, '')).join(', ');
}

/** A rough box, enough to notice a swapped or mistyped pair. */
export function isNearPakistan({ lat, lng }: Coordinates): boolean {
  return lat >= 23 && lat <= 38 && lng >= 60 && lng <= 78;
}
