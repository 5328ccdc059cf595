import { action, makeObservable, observable } from 'mobx';
import { FakeStorage } from '../test/FakeStorage';
import { BrowserStorage } from './BrowserStorage';
import { DevMediaLibrary } from './DevMediaLibrary';
import { FakeBilling } from './FakeBilling';
import { loadDirectoryFiles } from './libraries/directoryLibrary';
import { loadLargeLibrary } from './libraries/largeLibrary';
import {
  loadSampleLibrary,
  loadUniqueLibrary,
} from './libraries/sampleLibrary';
import { loadSwitches, saveSwitch, SWITCHES } from './switches';
import { emulateTextScale } from './textScale';

const LIBRARY_LOADERS = {
  sample: loadSampleLibrary,
  large: loadLargeLibrary,
  unique: loadUniqueLibrary,
};

/** The stand-in phone: its switches, its system dialog and the services for `App`. */
export class DevDevice {
  switches = loadSwitches();
  services = null;
  launchCount = 0;
  dialog = null;

  constructor() {
    makeObservable(this, {
      switches: observable,
      services: observable.ref,
      launchCount: observable,
      dialog: observable.ref,
      setDialog: action,
      recordSwitch: action,
      launchApp: action,
    });
    this.billing = new FakeBilling({
      waitForStore: () => this.waitForLatency(5),
    });
    this.billing.onPurchaseUpdate(event => {
      if (event.type === 'purchased') this.recordSwitch('premium', 'on');
    });
  }

  async start() {
    const { library, textScale } = this.switches;
    emulateTextScale(Number(textScale));
    const files = await LIBRARY_LOADERS[library]();
    const deletionLog = new BrowserStorage(`deleted/${library}/`);
    this.launchApp(
      new DevMediaLibrary(this, files, deletionLog),
      new BrowserStorage(`app/${library}/`),
    );
  }

  /** Copies the files into memory. Nothing is written to them, and a reload forgets them. */
  async loadDirectory(browserFiles) {
    const files = await loadDirectoryFiles(browserFiles);
    this.launchApp(
      new DevMediaLibrary(this, files, new FakeStorage()),
      new FakeStorage(),
    );
  }

  setSwitch(name, value) {
    this.recordSwitch(name, value);
    if (SWITCHES[name].needsReload) window.location.reload();
    // React Native Web reports this event as a return to the foreground.
    if (name === 'access')
      document.dispatchEvent(new Event('visibilitychange'));
    if (name === 'premium' && value === 'on') this.billing.completePurchase();
    if (name === 'premium' && value === 'off') {
      // The app never revokes an entitlement, so this is like a reinstall.
      this.services.storage.remove('entitlement');
      this.launchApp(this.services.mediaLibrary, this.services.storage);
    }
  }

  /** Resolves the value of the chosen entry of `choices`, which maps a label to a value. */
  showDialog(title, choices) {
    return new Promise(resolve => {
      const onChoose = value => {
        this.setDialog(null);
        resolve(value);
      };
      this.setDialog({ title, choices, onChoose });
    });
  }

  async waitForLatency(factor = 1) {
    const latencyMs = factor * Number(this.switches.latency);
    if (latencyMs >= 1)
      await new Promise(resolve => setTimeout(resolve, latencyMs));
  }

  launchApp(mediaLibrary, storage) {
    this.services = {
      mediaLibrary,
      storage,
      billing: this.billing,
      createId: () => crypto.randomUUID(),
    };
    this.launchCount += 1;
    this.applySwitches();
  }

  recordSwitch(name, value) {
    saveSwitch(name, value);
    this.switches[name] = value;
    this.applySwitches();
  }

  applySwitches() {
    const { access, billing, premium, storage, os } = this.switches;
    const isIos = os === 'ios';
    this.billing.mode = billing;
    this.billing.isOwned = premium === 'on';
    this.services.storage.isFull = storage === 'full';
    this.services.mediaLibrary.permissionStatus = access;
    this.services.mediaLibrary.deletionPolicy = {
      maxBatchSize: isIos ? Infinity : 2000,
      supportsTrash: isIos,
    };
  }

  setDialog(dialog) {
    this.dialog = dialog;
  }
}
