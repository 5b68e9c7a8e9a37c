import {
  type CSSProperties,
  type ReactElement,
  type RefObject,
  useEffect,
  useEffectEvent,
} from 'react';

const FRONT_CAMERA = { video: { facingMode: 'user', width: 640, height: 480 } };

const MIRROR: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
};

interface Props {
  videoRef: RefObject<HTMLVideoElement | null>;
  onLive?: () => void;
  onError: () => void;
}

/** The browser's preview, for both the face camera and the badge scanner. */
export function WebcamVideo({ videoRef, onLive, onError }: Props): ReactElement {
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let shown = true;
    const opening = navigator.mediaDevices.getUserMedia(FRONT_CAMERA).then(
      stream => {
        if (shown && videoRef.current) videoRef.current.srcObject = stream;
        for (const track of stream.getTracks()) track.onended = () => fail();
        return stream.getTracks();
      },
      () => {
        if (shown) fail();
        return [];
      },
    );
    return () => {
      shown = false;
      void opening.then(tracks => tracks.forEach(track => track.stop()));
    };
  }, [videoRef]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onLive}
      style={MIRROR}
    />
  );
}
