import { object, type InferType } from 'yup';
import { decimal, flag, text, whole } from '../input/fields';
import { ADMINS, endpoint, SUPERVISORS } from './endpoint';
import { bool, byId, int, num, pageOf, paging, str } from './shapes';

export const latitude = decimal(-90, 90, 'latitude_range');
export const longitude = decimal(-180, 180, 'longitude_range');

export const USUAL_RADIUS_M = 150;

export const radius = whole(50, 2000, 'radius_range');

export const locationInput = object({
  name: text(120).required(),
  address: text(300).default(''),
  lat: latitude.required(),
  lng: longitude.required(),
  radiusM: radius.default(USUAL_RADIUS_M),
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

export const getLocation = endpoint({
  method: 'GET',
  path: '/locations/:id',
  summary: 'One location',
  allow: SUPERVISORS,
  params: byId,
  response: locationShape,
});

export const updateLocation = endpoint({
  method: 'PUT',
  path: '/locations/:id',
  summary: 'Change a location. Earlier punches keep their distances',
  allow: ADMINS,
  params: byId,
  body: locationInput,
  response: locationShape,
});

export const removeLocation = endpoint({
  method: 'DELETE',
  path: '/locations/:id',
  summary: 'Delete a location, or archive it if an employee, kiosk or punch names it',
  allow: ADMINS,
  params: byId,
  response: object({ archived: bool }),
});

export const restoreLocation = endpoint({
  method: 'POST',
  path: '/locations/:id/restore',
  summary: 'Bring an archived location back',
  allow: ADMINS,
  params: byId,
  response: locationShape,
});
