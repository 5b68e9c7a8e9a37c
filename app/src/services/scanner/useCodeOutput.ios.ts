import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { CodeListener } from './types';

// A new array on each render would rebuild the output.
const TYPES: ScannedObjectType[] = ['qr'];

export function useCodeOutput({ onCode, paused }: CodeListener): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text && !paused) onCode(text);
    },
  });
}
