import type { Area } from '../model';

export const schedulesArea: Area = {
  screens: [],
};
