import { makeAutoObservable } from 'mobx';

/** Storage faults seen since launch, for the notices on Home and Results. */
export class StorageStatusStore {
  hasWriteError = false;
  hasCorruptRecord = false;

  constructor() {
    makeAutoObservable(this);
  }

  reportWriteError() {
    this.hasWriteError = true;
  }

  reportCorruptRecord() {
    this.hasCorruptRecord = true;
  }

  dismissWriteError() {
    this.hasWriteError = false;
  }

  dismissCorruptRecord() {
    this.hasCorruptRecord = false;
  }
}
