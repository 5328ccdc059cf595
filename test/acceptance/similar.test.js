import { screen, within } from '@testing-library/react-native';
import { buildCopies, buildFile, buildPictureFields } from '../builders';
import { getLibraryIds } from '../createTestStores';
import {
  getCheckbox,
  getControl,
  getHeading,
  launchAndScan,
  openGroup,
  tap,
  tapCheckbox,
  tapDelete,
} from './appDriver';

const LARGE = buildFile('large', buildPictureFields(1, 4000));
const SMALL = buildFile('small', buildPictureFields(1, 2000));
const SMALL_COPIES = buildCopies('small', 2, buildPictureFields(1, 2000));
const OTHER_COPIES = buildCopies('other', 2, buildPictureFields(2, 9000));

async function openSimilarGroup(files) {
  await launchAndScan({ files, isPremium: true });
  await tap('Similar 1', 'tab');
  await openGroup('large');
}

describe('a similar group', () => {
  it('says why the best copy is best', async () => {
    await openSimilarGroup([LARGE, SMALL]);

    expect(
      within(screen.getByLabelText('large.jpg')).getByText('Most pixels'),
    ).toBeOnTheScreen();
  });

  it('marks the fields that differ from the best copy', async () => {
    await openSimilarGroup([LARGE, SMALL]);

    const markedFields = screen.getAllByHintText('Differs from the best copy');

    expect(markedFields.map(field => field.props.children)).toEqual([
      '2\u00a0KB',
      '2000×2000',
    ]);
  });

  it('is never called identical', async () => {
    await openSimilarGroup([LARGE, SMALL]);

    expect(screen.queryByText(/identical|byte for byte/i)).toBeNull();
  });

  it('refuses to select a member that has exact copies', async () => {
    await openSimilarGroup([LARGE, ...SMALL_COPIES]);

    await tapCheckbox('small1');

    expect(getCheckbox('small1')).not.toBeChecked();
    expect(
      getControl(/exact copies in their own group/, 'alert'),
    ).toBeOnTheScreen();
  });

  it('links a locked member to its identical group', async () => {
    await openSimilarGroup([LARGE, ...SMALL_COPIES]);

    await tap(/^small1.jpg has exact copies/);

    expect(getHeading('2 identical copies')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  it('opens on the tapped photo', async () => {
    await openSimilarGroup([LARGE, SMALL]);

    await tap('View small.jpg');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('moves between photos without a gesture', async () => {
    await openSimilarGroup([LARGE, SMALL]);
    await tap('View small.jpg');

    await tap('Previous photo');

    expect(screen.getByText('large.jpg')).toBeOnTheScreen();
  });

  it('swaps the selection on Keep this one', async () => {
    await openSimilarGroup([LARGE, SMALL]);
    await tap('Compare');

    await tap('Keep this one');

    expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([
      getCheckbox('large'),
    ]);
  });
});

describe('Review with similar photos', () => {
  async function openReview() {
    const app = await launchAndScan({
      files: [...OTHER_COPIES, LARGE, SMALL],
      isPremium: true,
    });
    await tap('Review deletion');
    return app;
  }

  it('lists them first and says that no exact copy will remain', async () => {
    await openReview();

    const notes = screen
      .getAllByText(/exact copy/)
      .map(note => note.props.children);

    expect(notes).toEqual([
      'No exact copy will remain',
      'An exact copy stays on your phone',
    ]);
  });

  it('can leave them all out', async () => {
    const app = await openReview();

    await tap('Leave out similar photos');
    await tapDelete();

    expect(getLibraryIds(app)).toEqual(['large', 'other1', 'small']);
  });

  it('drops a photo that is unselected in the viewer', async () => {
    await openReview();
    await tap(/^small.jpg.*will be deleted$/);

    await tapCheckbox('small');
    await tap('Close');

    expect(getControl('Delete 1 file')).toBeOnTheScreen();
  });
});
