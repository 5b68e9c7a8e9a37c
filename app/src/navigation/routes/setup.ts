import type { Area } from '../model';

export const setupArea: Area = {
  screens: [],
};
