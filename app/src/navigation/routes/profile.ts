import type { Area } from '../model';

export const profileArea: Area = {
  screens: [],
};
