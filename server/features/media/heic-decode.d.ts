declare module 'heic-decode' {
  interface Picture {
    width: number;
    height: number;
    decode(): Promise<{ width: number; height: number; data: Uint8ClampedArray<ArrayBuffer> }>;
  }
  const heic: { all(file: { buffer: Uint8Array }): Promise<[Picture, ...Picture[]] & { dispose(): void }> };
  export default heic;
}
