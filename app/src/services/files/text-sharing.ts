import Share from 'react-native-share';
import type { TextSharing } from './types';

export const textSharing: TextSharing = {
  way: 'share',
  async passOn(message) {
    await Share.open({ message, failOnCancel: false });
  },
};
