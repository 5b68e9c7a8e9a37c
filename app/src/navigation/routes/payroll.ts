import type { Area } from '../model';

export const payrollArea: Area = {
  screens: [],
};
