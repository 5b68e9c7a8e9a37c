import { object, type InferType } from 'yup';
import { decimal, flag, text, whole } from '../input/fields';
import { ADMINS, endpoint, SUPERVISORS } from './endpoint';
import { bool, int, num, pageOf, paging, str } from './shapes';

export const latitude = decimal(-90, 90, 'latitude_range');
export const longitude = decimal(-180, 180, 'longitude_range');

export const locationInput = object({
  name: text(120).required(),
  address: text(300).default(''),
  lat: latitude.required(),
  lng: longitude.required(),
  radiusM: whole(50, 2000, 'radius_range').default(150),
});

export const locationShape = object({
  id: str,
  companyId: str,
  name: str,
  address: str,
  lat: num,
  lng: num,
  radiusM: int,
  archived: bool,
});
export type WorkLocation = InferType<typeof locationShape>;

export const listLocations = endpoint({
  method: 'GET',
  path: '/locations',
  summary: 'Locations by name',
  allow: SUPERVISORS,
  query: object({ ...paging, includeArchived: flag }),
  response: pageOf(locationShape),
});

export const createLocation = endpoint({
  method: 'POST',
  path: '/locations',
  summary: 'Add a location',
  allow: ADMINS,
  body: locationInput,
  response: locationShape,
  creates: true,
});
