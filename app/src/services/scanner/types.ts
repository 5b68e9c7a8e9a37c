export interface CodeListener {
  /** Called several times a second for as long as a QR code stays in view. */
  onCode: (text: string) => void;
  /** Stops reading but keeps the camera running, so that it resumes at once. */
  paused: boolean;
}

/** The front camera's preview fills its parent. */
export interface CodeCameraProps extends CodeListener {
  onError: () => void;
}

/** One byte of brightness a pixel. Rows may be padded beyond the width. */
export interface GreyFrame {
  pixels: ArrayBuffer;
  width: number;
  height: number;
  bytesPerRow: number;
}
