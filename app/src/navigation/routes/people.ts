import type { Area } from '../model';

export const peopleArea: Area = {
  screens: [],
};
