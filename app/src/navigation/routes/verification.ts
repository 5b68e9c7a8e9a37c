import type { Area } from '../model';

export const verificationArea: Area = {
  screens: [],
};
