import type { Area } from '../model';

export const timesheetArea: Area = {
  screens: [],
};
