import type { Area } from '../model';

export const clockArea: Area = {
  screens: [],
};
