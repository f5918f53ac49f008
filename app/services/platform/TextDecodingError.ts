/** `FileSystem.readText` rejects with this if the file's bytes are not valid UTF-8. */
export class TextDecodingError extends Error {
  constructor(path: string) {
    super(`File ${path} is not valid UTF-8`);
    this.name = 'TextDecodingError';
  }
}
