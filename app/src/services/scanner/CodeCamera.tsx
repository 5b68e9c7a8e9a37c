import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';

import type { CodeCameraProps } from './types';
import { useCodeOutput } from './useCodeOutput';

export function CodeCamera({ onError, ...listener }: CodeCameraProps): ReactElement {
  const output = useCodeOutput(listener);
  return (
    <Camera
      isActive
      device="front"
      outputs={[output]}
      implementationMode="compatible"
      resizeMode="cover"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
