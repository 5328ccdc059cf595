/**
 * The system's deletion dialog. The user may take any time to answer it, so it
 * has no timeout; but Android loses the response when it destroys the activity,
 * so the wait can be abandoned.
 */
export class SystemDialog {
  /** Files of unanswered requests. The system may still delete them. */
  inFlightIds = new Set();
  resolveRequest = null;

  constructor(mediaLibrary) {
    this.mediaLibrary = mediaLibrary;
  }

  /** @returns {Promise<import('@/domain/model').DeletionRequest['response']>} */
  request(assets) {
    return new Promise(resolve => {
      this.resolveRequest = resolve;
      this.deleteAssets(assets).then(resolve);
    });
  }

  /** Resolves the current request with a null response. */
  abandon() {
    this.resolveRequest?.(null);
  }

  /** @private */
  async deleteAssets(assets) {
    assets.forEach(asset => this.inFlightIds.add(asset.id));
    try {
      return await this.mediaLibrary.deleteAssets(assets);
    } catch {
      return 'error';
    } finally {
      assets.forEach(asset => this.inFlightIds.delete(asset.id));
    }
  }
}
