import type { Area } from '../model';

export const kioskArea: Area = {
  screens: [],
};
