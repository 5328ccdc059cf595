/** A failed `MediaLibrary` call. The UI translates `code`. */
export class MediaLibraryError extends Error {
  /**
   * @param {'permissionDenied' | 'notFound' | 'cloudOnly' | 'unreadable'
   *   | 'undecodable' | 'timeout'} code
   * @param {string} message
   * @param {{ cause?: unknown }} [options]
   */
  constructor(code, message, options) {
    super(message, options);
    this.name = 'MediaLibraryError';
    this.code = code;
  }
}
