import type { Area } from '../model';

export const authArea: Area = {
  screens: [],
};
