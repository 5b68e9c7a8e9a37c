/** A photo, a recording or any other file, held in memory. */
export interface Sample {
  bytes: Uint8Array;
  mediaType: string;
}

export type FormPart = readonly [field: string, value: string | Sample];

/** Builds a multipart body with the parts in order. */
export type ToFormData = (parts: readonly FormPart[]) => FormData;

export interface Files {
  /** Opens the share sheet on a phone, and downloads in a browser. */
  save(name: string, file: Sample): Promise<void>;
  /** Null when the person cancels. Phones withhold the name and type, so judge it by its bytes. */
  pickSpreadsheet(): Promise<Sample | null>;
}

export interface PdfPagesProps {
  bytes: Uint8Array;
  title: string;
  onError: () => void;
}

export interface TextSharing {
  /** Null in a browser on plain HTTP, which has no clipboard. */
  way: 'share' | 'copy' | null;
  passOn(text: string): Promise<void>;
}
