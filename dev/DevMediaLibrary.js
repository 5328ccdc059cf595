import { bytesToHex } from '@noble/hashes/utils.js';
import { MediaLibraryError } from '@/domain/MediaLibraryError';
import { FakeMediaLibrary } from '../test/FakeMediaLibrary';

const PARTIAL_PHOTO_COUNT = 5;
// A scan of any library takes about as long as this many reads at full latency.
const READS_PER_SCAN = 60;

const ACCESS_CHOICES = {
  'Allow all': 'full',
  [`Allow ${PARTIAL_PHOTO_COUNT} photos`]: 'partial',
  "Don't allow": 'denied',
};

/** The fake library with latency, stand-in system dialogs and switchable faults. */
export class DevMediaLibrary extends FakeMediaLibrary {
  /** `deletionLog` is a `KeyValueStorage` whose keys are the ids of deleted files. */
  constructor(device, files, deletionLog) {
    super({
      files: files.filter(
        file => deletionLog.getString(file.asset.id) === undefined,
      ),
    });
    this.device = device;
    this.deletionLog = deletionLog;
    this.grantedIds = new Set(
      files.slice(0, PARTIAL_PHOTO_COUNT).map(file => file.asset.id),
    );
    this.readLatencyFactor =
      READS_PER_SCAN / Math.max(files.length, READS_PER_SCAN / 4);
  }

  respondToPermissionRequest = () =>
    this.chooseAccess('Allow KeepOne to access your photos?');

  respondToDeletionRequest = async assets => {
    const fault = this.device.switches.deletion;
    if (fault === 'hang') return new Promise(() => {});
    const photos =
      assets.length === 1 ? 'this photo' : `${assets.length} photos`;
    const response = await this.device.showDialog(
      `Allow KeepOne to delete ${photos}?`,
      { Allow: 'confirmed', Deny: 'declined' },
    );
    if (fault === 'error' && response === 'confirmed') {
      throw new MediaLibraryError(
        'unreadable',
        'deleteAssets: the deletion switch is "error"',
      );
    }
    this.undeletableIds = new Set(fault === 'partial' ? [assets[0].id] : []);
    return response;
  };

  async openSystemSettings() {
    await this.chooseAccess("Settings: KeepOne's photo access");
  }

  async listAssets(options) {
    await this.device.waitForLatency(5);
    return super.listAssets(options);
  }

  async statAssets(assets) {
    await this.device.waitForLatency(2);
    return super.statAssets(assets);
  }

  async readThumbnail(asset) {
    await this.device.waitForLatency(this.readLatencyFactor);
    return super.readThumbnail(asset);
  }

  async computeSha256(bytes) {
    await this.device.waitForLatency(this.readLatencyFactor);
    return bytesToHex(
      new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
    );
  }

  removeFile(id) {
    super.removeFile(id);
    this.deletionLog.set(id, '');
  }

  async chooseAccess(title) {
    const status = await this.device.showDialog(title, ACCESS_CHOICES);
    this.device.setSwitch('access', status);
    return status;
  }
}
