import type { Area } from '../model';

export const reviewArea: Area = {
  screens: [],
};
