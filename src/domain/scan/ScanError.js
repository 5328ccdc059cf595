/** A condition that fails the whole scan. The UI translates `code`. */
export class ScanError extends Error {
  /**
   * @param {import('@/domain/model').ScanFailureReason} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'ScanError';
    this.code = code;
  }
}
