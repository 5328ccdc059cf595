import { SystemDialog } from '@/domain/deletion/SystemDialog';
import { withTimeouts } from '@/domain/withTimeouts';
import { createRepositories } from '@/services/storage/createRepositories';
import { DeletionStore } from './DeletionStore';
import { HiddenGroupsStore } from './HiddenGroupsStore';
import { LifecycleStore } from './LifecycleStore';
import { PermissionStore } from './PermissionStore';
import { PurchaseStore } from './PurchaseStore';
import { ResultsStore } from './ResultsStore';
import { ReviewStore } from './ReviewStore';
import { ScanHistoryStore } from './ScanHistoryStore';
import { ScanOptionsStore } from './ScanOptionsStore';
import { ScanStore } from './ScanStore';
import { SelectionStore } from './SelectionStore';
import { SettingsStore } from './SettingsStore';
import { StorageStatusStore } from './StorageStatusStore';
import { ToastStore } from './ToastStore';

/**
 * Builds every store. Each receives the services, the repositories and its
 * sibling stores. Call `lifecycle.launch()` next.
 *
 * @param {import('@/services/interfaces').Services} services
 */
export function createStores(services) {
  const storageStatus = new StorageStatusStore();
  const mediaLibrary = withTimeouts(services.mediaLibrary);
  const stores = { storageStatus, toast: new ToastStore() };
  const dependencies = {
    stores,
    mediaLibrary,
    billing: services.billing,
    createId: services.createId,
    dialog: new SystemDialog(mediaLibrary),
    repositories: createRepositories(services.storage, {
      onWriteError: () => storageStatus.reportWriteError(),
      onCorruptRecord: () => storageStatus.reportCorruptRecord(),
    }),
  };
  return Object.assign(stores, {
    settings: new SettingsStore(dependencies),
    permission: new PermissionStore(dependencies),
    purchase: new PurchaseStore(dependencies),
    scanHistory: new ScanHistoryStore(dependencies),
    scanOptions: new ScanOptionsStore(dependencies),
    scan: new ScanStore(dependencies),
    hiddenGroups: new HiddenGroupsStore(dependencies),
    results: new ResultsStore(dependencies),
    selection: new SelectionStore(dependencies),
    review: new ReviewStore(dependencies),
    deletion: new DeletionStore(dependencies),
    lifecycle: new LifecycleStore(dependencies),
  });
}
