import { screen, within } from '@testing-library/react-native';
import { buildCopies, buildFile, buildPictureFields } from '../builders';
import { getLibraryIds, waitForever } from '../createTestStores';
import { buildThumbnail } from '../thumbnails';
import {
  deleteSelection,
  getCheckbox,
  getControl,
  getHeading,
  launchAndScan,
  launchApp,
  openGroup,
  tap,
  tapCheckbox,
  typeText,
} from './appDriver';

describe('acceptance checks for a free user', () => {
  it('1: without permission, Start scan opens the permission screen and runs no scan', async () => {
    const { mediaLibrary } = await launchApp({ permissionStatus: 'denied' });
    const listAssets = jest.spyOn(mediaLibrary, 'listAssets');

    await tap('Start scan');

    expect(getControl('Open settings')).toBeOnTheScreen();
    expect(listAssets).not.toHaveBeenCalled();
  });

  it('2: three identical copies form one group, without the resized copy', async () => {
    const files = [
      ...buildCopies('copy', 3, buildPictureFields(1, 4000)),
      buildFile('resized', buildPictureFields(1, 2000)),
    ];

    await launchAndScan({ files });

    expect(screen.getByText('1 group')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox')).toEqual(
      ['copy1', 'copy2', 'copy3'].map(getCheckbox),
    );
  });

  it('4: selecting the last unselected copy is refused', async () => {
    await launchAndScan({ files: buildCopies('copy', 2) });
    await openGroup('copy1');
    await tapCheckbox('copy2');
    await tapCheckbox('copy1');

    await tapCheckbox('copy2');

    expect(getControl('One copy must be kept', 'alert')).toBeOnTheScreen();
    expect(getCheckbox('copy2')).not.toBeChecked();
  });

  it('5: the footer adds up the selections of two groups', async () => {
    await launchAndScan({
      files: [
        ...buildCopies('a', 3, { sizeBytes: 2000 }),
        ...buildCopies('b', 2, { sizeBytes: 1500 }),
      ],
    });

    expect(getControl('3 files selected, 5.5 KB', 'summary')).toBeOnTheScreen();
  });

  it('6: a declined dialog lists every file as declined and deletes none', async () => {
    const app = await launchAndScan({ files: buildCopies('copy', 3) });
    app.mediaLibrary.respondToDeletionRequest = async () => 'declined';

    await deleteSelection();

    expect(
      screen.getAllByRole('group', { name: /^copy[23]\.jpg, Declined/ }),
    ).toHaveLength(2);
    expect(getLibraryIds(app)).toEqual(['copy1', 'copy2', 'copy3']);
  });

  it('7: after the free scan, Start scan opens Upgrade and deleting still works', async () => {
    const app = await launchAndScan({ files: buildCopies('copy', 2) });
    await tap('Back');

    await tap('Start scan');
    expect(getControl('Buy for $4.99')).toBeOnTheScreen();

    await tap('Close');
    await tap('Open last results');
    await deleteSelection();
    expect(getLibraryIds(app)).toEqual(['copy1']);
  });

  it('8: a scan that is cancelled halfway leaves the free scan', async () => {
    const { mediaLibrary } = await launchApp({ files: buildCopies('copy', 2) });
    jest.spyOn(mediaLibrary, 'hashAsset').mockImplementationOnce(waitForever);
    await tap('Start scan');
    expect(screen.getByText('1 of 2 files')).toBeOnTheScreen();

    await tap('Cancel');
    await tap('Start scan');

    expect(getHeading('Results')).toBeOnTheScreen();
  });

  it('10: partial access scans only the five granted photos, with a banner and no prompt', async () => {
    const files = buildCopies('copy', 8);
    const { mediaLibrary } = await launchApp({
      files,
      permissionStatus: 'partial',
    });
    mediaLibrary.grantedIds = new Set(
      files.slice(0, 5).map(file => file.asset.id),
    );

    await tap('Start scan');
    await tap('Back');

    expect(getControl('5 scanned', 'group')).toBeOnTheScreen();
    expect(
      screen.getByText('Working with a partial selection'),
    ).toBeOnTheScreen();
    expect(mediaLibrary.permissionRequestCount).toBe(0);
  });
});

describe('acceptance checks for a premium user', () => {
  it('3: of three resolutions, the highest is kept and the others are selected', async () => {
    const files = [
      buildFile('small', buildPictureFields(1, 2000)),
      buildFile('large', buildPictureFields(1, 4000)),
      buildFile('medium', buildPictureFields(1, 3000)),
    ];
    await launchAndScan({ files, isPremium: true });

    await openGroup('large');

    expect(
      within(screen.getByLabelText('large.jpg')).getByText('Kept'),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toEqual(
      ['medium', 'small'].map(getCheckbox),
    );
  });

  it('9: offline, burst shots appear under Similar and not under Identical', async () => {
    const files = [0, 1, 2].map(variation =>
      buildFile(`burst${variation}`, {
        thumbnail: buildThumbnail(1, { variation }),
      }),
    );
    const { billing } = await launchApp({ files, isPremium: true });
    billing.mode = 'offline';

    await tap('Start scan');
    await tap('Start scan');

    expect(getControl('Similar 1', 'tab')).toBeSelected();
    expect(getControl('Identical 0', 'tab')).toBeOnTheScreen();
    expect(screen.getByText('3 similar photos')).toBeOnTheScreen();
  });

  it('11: Select all but best keeps exactly the best copy of each of four groups', async () => {
    await launchAndScan({
      files: ['a', 'b', 'c', 'd'].flatMap(name => buildCopies(name, 3)),
      isPremium: true,
    });
    await tap('Clear');
    await tapCheckbox('a1');

    await tap('Select all but best');

    expect(screen.getAllByRole('checkbox', { checked: false })).toEqual(
      ['a1', 'b1', 'c1', 'd1'].map(getCheckbox),
    );
  });

  it('12: a folder and a minimum size limit the files that are scanned', async () => {
    const files = [
      buildFile('atMinimum', { folder: 'Camera', sizeBytes: 2_000_000 }),
      buildFile('aboveMinimum', { folder: 'Camera', sizeBytes: 2_500_000 }),
      buildFile('belowMinimum', { folder: 'Camera', sizeBytes: 1_999_999 }),
      buildFile('otherFolder', { folder: 'Download', sizeBytes: 3_000_000 }),
    ];
    await launchApp({ files, isPremium: true });
    await tap('Start scan');
    await tap('Find similar photos too', 'switch');

    await tap('Camera, 3 photos', 'checkbox');
    await typeText('Minimum size in MB', '2');
    await tap('Start scan');
    await tap('Back');

    expect(getControl('2 scanned', 'group')).toBeOnTheScreen();
  });
});
