declare module 'heic-decode' {
  /** Sizes and pixels are those after the file's own rotation. */
  interface HeicImage {
    width: number;
    height: number;
    decode(): Promise<{ data: Uint8ClampedArray }>;
  }

  const heic: { all(file: { buffer: Uint8Array }): Promise<HeicImage[]> };
  export default heic;
}
