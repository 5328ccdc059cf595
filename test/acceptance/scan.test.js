import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { READ_TIMEOUT_MS } from '@/domain/withTimeouts';
import { buildCopies, buildFile } from '../builders';
import { interceptLibraryCall, waitForever } from '../createTestStores';
import {
  advanceTime,
  getControl,
  getHeading,
  launchAndScan,
  launchApp,
  pressBackButton,
  restartApp,
  tap,
} from './appDriver';

jest.mock('expo-keep-awake');

async function startStalledScan(methodName) {
  const app = await launchApp({ files: buildCopies('copy', 2) });
  jest.spyOn(app.mediaLibrary, methodName).mockImplementationOnce(waitForever);
  await tap('Start scan');
  return app;
}

describe('Scan Progress', () => {
  it('shows the phase and the bytes hashed', async () => {
    await startStalledScan('hashAsset');

    expect(
      getControl('Checking contents · in progress · 1 KB read', 'group'),
    ).toBeOnTheScreen();
  });

  it('shows no percentage before the total is known', async () => {
    await startStalledScan('listAssets');

    expect(screen.getByText('found so far')).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
  });

  it('keeps the screen awake', async () => {
    useKeepAwake.mockClear();

    await startStalledScan('hashAsset');

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('cancels the scan on the back button', async () => {
    const { mediaLibrary } = await startStalledScan('listAssets');

    await pressBackButton();

    expect(getHeading('No scans yet')).toBeOnTheScreen();
    expect(mediaLibrary.listAssets.mock.calls[0][0].signal.aborted).toBe(true);
  });

  it('fails with "Photo access removed" when access is revoked', async () => {
    const app = await launchApp({ files: buildCopies('copy', 2) });
    interceptLibraryCall(app, 'hashAsset', () => {
      app.mediaLibrary.permissionStatus = 'denied';
    });

    await tap('Start scan');

    expect(getHeading('Photo access removed')).toBeOnTheScreen();
  });

  it('can try again after the library stopped responding', async () => {
    await startStalledScan('listAssets');
    await advanceTime(READ_TIMEOUT_MS);

    await tap('Try again');

    expect(getHeading('Results')).toBeOnTheScreen();
  });
});

describe('after a scan', () => {
  it('reports on Home that the app was closed during it', async () => {
    await restartApp(await startStalledScan('hashAsset'));

    expect(
      screen.getByText(
        'KeepOne was closed during the scan. Your free scan is still available.',
      ),
    ).toBeOnTheScreen();
  });

  it('says when there are no duplicates', async () => {
    await launchAndScan({ files: [buildFile('a'), buildFile('b')] });

    expect(getHeading('No duplicates found')).toBeOnTheScreen();
  });

  it('lists each skipped file with its reason', async () => {
    await launchAndScan({
      files: [
        buildFile('readable'),
        buildFile('empty', { sizeBytes: 0 }),
        buildFile('cloud', { readErrorCode: 'cloudOnly' }),
      ],
    });

    await tap(/^2 photos were skipped/);

    expect(screen.getByText('The file is empty · Camera')).toBeOnTheScreen();
    expect(
      screen.getByText('Stored only in iCloud · Camera'),
    ).toBeOnTheScreen();
  });
});
