import type { Area } from '../model';

export const companyArea: Area = {
  screens: [],
};
