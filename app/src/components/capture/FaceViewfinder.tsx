import { type ReactElement, type Ref, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { FrontCamera } from '../../services/camera/FrontCamera';
import type { PhotoTaker } from '../../services/camera/types';

/**
 * In a 300 x 400 frame. A head that fills it has a face, brow to chin, of 35 to 40% of the frame's
 * height: arm's length. Any closer, and the liveness model starts taking real people for prints.
 */
const OVAL = 'M76 185a74 96 0 1 0 148 0a74 96 0 1 0-148 0z';
const MAX_HEIGHT = 480;
const MIN_HEIGHT = 220;
/** The title, the guidance and the button. */
const OTHER_CONTENT_HEIGHT = 350;

const WINDOW = { alignSelf: 'center', borderRadius: 32, overflow: 'hidden' } as const;

interface Props {
  cameraRef: Ref<PhotoTaker>;
  onLiveChange: (live: boolean) => void;
  onError: () => void;
}

export function FaceViewfinder({ cameraRef, onLiveChange, onError }: Props): ReactElement {
  const { colors } = useTheme();
  const screen = useWindowDimensions();
  const room = Math.min(screen.height - OTHER_CONTENT_HEIGHT, screen.width * 1.1, MAX_HEIGHT);
  const height = Math.max(room, MIN_HEIGHT);
  const size = { height, width: height * 0.75 };
  useEffect(() => () => onLiveChange(false), [onLiveChange]);

  return (
    <View style={[WINDOW, size, { backgroundColor: colors.avatar }]}>
      <FrontCamera ref={cameraRef} onLive={() => onLiveChange(true)} onError={onError} />
      <Svg aria-hidden {...size} viewBox="0 0 300 400" style={StyleSheet.absoluteFill}>
        <Path d={`M0 0h300v400H0z${OVAL}`} fillRule="evenodd" fill={colors.page} opacity={0.62} />
        <Path d={OVAL} fill="none" stroke={colors.page} strokeWidth={9} />
        <Path d={OVAL} fill="none" stroke={colors.accent} strokeWidth={4} />
      </Svg>
    </View>
  );
}
