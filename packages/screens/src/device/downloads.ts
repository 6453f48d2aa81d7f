export interface Download {
  name: string;
  mediaType: string;
  content: ReadableStream<Uint8Array> | string;
}

/** Hands a file to the user: a browser downloads it, and a phone opens its share sheet. */
export interface Downloads {
  save: (file: Download) => Promise<void>;
}
