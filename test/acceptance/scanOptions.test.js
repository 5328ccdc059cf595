import { screen } from '@testing-library/react-native';
import { buildCopies, buildFile } from '../builders';
import { waitForever } from '../createTestStores';
import {
  getControl,
  getHeading,
  launchApp,
  returnToForeground,
  tap,
  typeText,
} from './appDriver';

const files = [
  ...buildCopies('copy', 2, { sizeBytes: 3000 }),
  buildFile('old', {
    folder: 'Download',
    createdAt: '2025-03-03T12:00:00.000Z',
  }),
];

async function openScanOptions() {
  await launchApp({ files, isPremium: true });
  await tap('Start scan');
}

describe('Scan Options', () => {
  it('counts the matching photos as the user types', async () => {
    await openScanOptions();

    await typeText('Minimum size in MB', ' 0,002 ');

    expect(screen.getByText('2 of 3 photos match')).toBeOnTheScreen();
  });

  it.each([
    ['two', "The minimum isn't a number. Try 2 or 2.5."],
    ['-1', "The minimum can't be negative."],
    ['9', 'The minimum is above the maximum.'],
  ])(
    'names the fault in the minimum "%s" and disables Start',
    async (text, message) => {
      await openScanOptions();
      await typeText('Maximum size in MB', '5');

      await typeText('Minimum size in MB', text);

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(getControl('Start scan')).toBeDisabled();
    },
  );

  it('sets a date bound on the calendar', async () => {
    jest.setSystemTime(new Date(2027, 1, 10));
    await openScanOptions();
    await tap('End date: No end date');

    await tap('Previous year');
    await tap('Next month');
    await tap('2 March 2026', 'radio');

    expect(getControl('End date: 2 Mar 2026')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 photos match')).toBeOnTheScreen();
  });

  it('removes every filter on Reset', async () => {
    await openScanOptions();
    await tap('Download, 1 photo', 'checkbox');
    await typeText('Minimum size in MB', '9');

    await tap('Reset');

    expect(screen.getByText('3 of 3 photos match')).toBeOnTheScreen();
  });

  it('counts again when access is granted', async () => {
    const { mediaLibrary } = await launchApp({
      files,
      isPremium: true,
      permissionStatus: 'partial',
    });
    await tap('Start scan');
    mediaLibrary.permissionStatus = 'full';

    await returnToForeground();

    expect(screen.getByText('3 of 3 photos match')).toBeOnTheScreen();
  });

  it('starts without waiting for the counts', async () => {
    const { mediaLibrary } = await launchApp({ files, isPremium: true });
    jest.spyOn(mediaLibrary, 'listAssets').mockImplementationOnce(waitForever);
    await tap('Start scan');

    await tap('Start scan');

    expect(getHeading('Results')).toBeOnTheScreen();
  });

  it('starts from the default strictness of Settings', async () => {
    await launchApp({ files, isPremium: true });
    await tap('Settings');
    await tap('Loose', 'radio');
    await tap('Back');

    await tap('Start scan');

    expect(getControl('Loose', 'radio')).toBeChecked();
  });

  it('has Results and Home say that the scan was filtered', async () => {
    await openScanOptions();
    await tap('Camera, 2 photos', 'checkbox');

    await tap('Start scan');
    expect(screen.getByText('Filtered scan: Camera')).toBeOnTheScreen();

    await tap('Back');
    expect(screen.getByText('Filtered scan: Camera')).toBeOnTheScreen();
  });
});
