import type { Ref } from 'react';

import type { Sample } from '../files/types';

export interface PhotoTaker {
  /** An upright JPEG of the whole frame, small enough to queue. */
  takePhoto(): Promise<Sample>;
}

/** The preview fills its parent. */
export interface FrontCameraProps {
  ref: Ref<PhotoTaker>;
  onLive: () => void;
  onError: () => void;
}
