import { fireEvent, screen } from '@testing-library/react-native';
import { STOP_WAITING_DELAY_MS } from '@/screens/Review/DeleteControls';
import { buildCopies } from '../builders';
import {
  getLibraryIds,
  interceptDialog,
  waitForever,
} from '../createTestStores';
import {
  advanceTime,
  applyChange,
  deleteSelection,
  getControl,
  getHeading,
  launchAndScan,
  openGroup,
  pressBackButton,
  restartApp,
  tap,
  tapCheckbox,
  tapDelete,
} from './appDriver';

const files = [
  ...buildCopies('a', 3, { sizeBytes: 2000 }),
  ...buildCopies('b', 2, { folder: 'Download' }),
];
const IOS_POLICY = { maxBatchSize: Infinity, supportsTrash: true };

describe('Review', () => {
  it('shows the same bytes as the footer and Outcome', async () => {
    await launchAndScan({ files });
    expect(getControl('3 files selected, 5 KB', 'summary')).toBeOnTheScreen();

    await tap('Review deletion');
    expect(getControl('5 KB to recover', 'summary')).toBeOnTheScreen();

    await tapDelete();
    expect(getControl('5 KB. Recovered', 'summary')).toBeOnTheScreen();
  });

  it('does not delete from a folder that is left out', async () => {
    const app = await launchAndScan({ files });
    await tap('Review deletion');

    await tap('Leave out Download');
    await tapDelete();

    expect(getLibraryIds(app)).toEqual(['a1', 'b1', 'b2']);
  });

  it('leaves the selections unchanged by Leave out', async () => {
    await launchAndScan({ files });
    await tap('Review deletion');
    await tap('Leave out Download');

    await tap('Back');

    expect(getControl('3 files selected, 5 KB', 'summary')).toBeOnTheScreen();
  });

  it('shows a group without its kept copy as blocked', async () => {
    const { mediaLibrary } = await launchAndScan({ files });
    mediaLibrary.removeFile('a1');

    await tap('Review deletion');

    expect(
      screen.getByText('Kept copy no longer exists—rescan'),
    ).toBeOnTheScreen();
    expect(getControl('Delete 1 file')).toBeOnTheScreen();
  });

  it('offers to widen access when files are only invisible', async () => {
    const { mediaLibrary } = await launchAndScan({ files });
    mediaLibrary.permissionStatus = 'partial';

    await tap('Review deletion');

    expect(
      screen.getByText(/can now see only the photos you chose/),
    ).toBeOnTheScreen();
    expect(getControl('Open settings')).toBeOnTheScreen();
  });

  it('unblocks a group once another copy is kept', async () => {
    const app = await launchAndScan({ files });
    app.mediaLibrary.removeFile('a1');
    await tap('Review deletion');

    await tap('Choose a copy to keep');
    await tapCheckbox('a3');
    await deleteSelection();

    expect(getLibraryIds(app)).toEqual(['a3', 'b1']);
  });

  it.each([
    ["This can't be undone.", undefined],
    ['They go to Recently Deleted for 30 days.', IOS_POLICY],
    ['Your phone will ask 2 times', { maxBatchSize: 2, supportsTrash: false }],
  ])('says "%s" where that is true', async (text, deletionPolicy) => {
    await launchAndScan({ files, deletionPolicy });

    await tap('Review deletion');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens one dialog when Delete is tapped twice', async () => {
    const app = await launchAndScan({ files });
    app.mediaLibrary.respondToDeletionRequest = async () => 'declined';
    await tap('Review deletion');
    const deleteButton = getControl('Delete 3 files');

    await applyChange(() => {
      fireEvent.press(deleteButton);
      fireEvent.press(deleteButton);
    });

    expect(app.mediaLibrary.deletionRequests).toHaveLength(1);
  });
});

describe('while the system dialog is open', () => {
  async function openDialog() {
    const app = await launchAndScan({ files });
    interceptDialog(app, waitForever);
    await deleteSelection();
    return app;
  }

  it('ignores the back button', async () => {
    await openDialog();

    await pressBackButton();

    expect(getHeading('Review')).toBeOnTheScreen();
  });

  it('offers a way out when no response arrives', async () => {
    await openDialog();
    await advanceTime(STOP_WAITING_DELAY_MS);

    await tap('No dialog? Check what happened');

    expect(screen.getByText('The deletion was interrupted')).toBeOnTheScreen();
  });

  it('shows the outcome at the next launch when the app is killed', async () => {
    const app = await openDialog();
    app.mediaLibrary.removeFile('b2');

    await restartApp(app);

    expect(
      getControl('1 of 3 deleted. 1 KB recovered', 'summary'),
    ).toBeOnTheScreen();
  });
});

describe('Outcome', () => {
  it('gives a status and a reason for each file', async () => {
    const { mediaLibrary } = await launchAndScan({ files });
    mediaLibrary.removeFile('a2');
    mediaLibrary.undeletableIds.add('a3');

    await deleteSelection();

    expect(
      getControl('a2.jpg, Missing, It was already gone', 'group'),
    ).toBeOnTheScreen();
    expect(
      getControl('a3.jpg, Failed, Your phone could not remove it', 'group'),
    ).toBeOnTheScreen();
    expect(
      getControl('b2.jpg, Deleted, 1 KB · Download', 'group'),
    ).toBeOnTheScreen();
  });

  it('warns when a kept copy vanished during the dialog', async () => {
    const app = await launchAndScan({ files });
    interceptDialog(app, () => app.mediaLibrary.removeFile('a1'));

    await deleteSelection();

    expect(screen.getByText("A kept copy can't be found")).toBeOnTheScreen();
  });

  it('says on iOS how to get the space back', async () => {
    await launchAndScan({ files, deletionPolicy: IOS_POLICY });

    await deleteSelection();

    expect(
      screen.getByText(/^Open Photos, go to Recently Deleted/),
    ).toBeOnTheScreen();
  });

  it('returns to the refreshed Results, also when Review was opened from a group', async () => {
    await launchAndScan({ files });
    await openGroup('a1');
    await deleteSelection();

    await tap('Done');

    expect(getHeading('Everything is cleaned')).toBeOnTheScreen();
  });
});
