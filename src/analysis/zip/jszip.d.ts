import 'jszip';

declare module 'jszip' {
  // Documented in jszip's ZipObject API, but missing from its type declarations.
  interface JSZipObject {
    internalStream(type: 'string'): JSZipStreamHelper<string>;
  }
}
