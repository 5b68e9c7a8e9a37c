import { type ReactElement, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraPhotoOutput,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { Sample } from '../files/types';
import { compressPhoto, photoSize } from './photo-budget';
import type { FrontCameraProps } from './types';

async function takePhoto(output: CameraPhotoOutput): Promise<Sample> {
  const photo = await output.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {});
  const upright = await photo.toImageAsync().finally(() => photo.dispose());
  const { width, height } = photoSize(upright);
  // Even at the same size: on iOS this is what turns the pixels, rather than an EXIF flag.
  const image = await upright.resizeAsync(width, height);
  return compressPhoto(
    async quality => (await image.toEncodedImageDataAsync('jpg', quality)).buffer,
  );
}

export function FrontCamera({ ref, onLive, onError }: FrontCameraProps): ReactElement {
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    containerFormat: 'jpeg',
  });
  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(output) }), [output]);

  return (
    <Camera
      isActive
      device="front"
      outputs={[output]}
      // The tilt sensor guesses wrong when someone leans over a phone held flat.
      orientationSource="interface"
      // Android's faster surface cannot be clipped or drawn over.
      implementationMode="compatible"
      resizeMode="cover"
      onPreviewStarted={onLive}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
