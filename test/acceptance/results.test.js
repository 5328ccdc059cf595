import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildCopies, buildFile } from '../builders';
import {
  advanceTime,
  deleteSelection,
  getCheckbox,
  getControl,
  launchAndScan,
  openGroup,
  restartApp,
  tap,
  tapCheckbox,
} from './appDriver';

const TWO_GROUPS = [
  ...buildCopies('large', 2, { sizeBytes: 3000 }),
  ...buildCopies('small', 2, { createdAt: '2026-09-01T12:00:00.000Z' }),
];

describe('selection', () => {
  it('survives a restart', async () => {
    const app = await launchAndScan({ files: TWO_GROUPS });
    await tapCheckbox('large2');

    await restartApp(app);
    await tap('Open last results');

    expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([
      getCheckbox('small2'),
    ]);
  });

  it('announces the new totals', async () => {
    await launchAndScan({ files: TWO_GROUPS });

    await tapCheckbox('large2');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '1 file selected, 1\u00a0KB',
    );
  });

  it('disables Review deletion after Clear', async () => {
    await launchAndScan({ files: TWO_GROUPS });

    await tap('Clear');

    expect(getControl('Review deletion')).toBeDisabled();
  });

  it('offers Undo clear to a free user, also after a restart', async () => {
    const app = await launchAndScan({ files: TWO_GROUPS });
    await tap('Clear');
    await restartApp(app);
    await tap('Open last results');

    await tap('Undo clear');

    expect(getControl('2 files selected, 4 KB', 'summary')).toBeOnTheScreen();
  });

  it.each([
    ['Favorite', { isFavorite: true }],
    ['Live Photo', { isLivePhoto: true }],
  ])('leaves a newer %s unselected and says why', async (reason, fields) => {
    await launchAndScan({
      files: [buildFile('a'), buildFile('b', { content: 'a', ...fields })],
    });

    await openGroup('a');

    expect(getCheckbox('b')).not.toBeChecked();
    expect(
      within(screen.getByLabelText('b.jpg')).getByText(reason),
    ).toBeOnTheScreen();
  });
});

describe('Select all but best', () => {
  async function clearAndSelectAll() {
    const app = await launchAndScan({ files: TWO_GROUPS, isPremium: true });
    await tap('Clear');
    await tap('Select all but best');
    return app;
  }

  it('can still be undone a minute later', async () => {
    await clearAndSelectAll();
    await advanceTime(60_000);

    await tap('Undo');

    expect(screen.getByText('Nothing selected')).toBeOnTheScreen();
  });

  it('offers Undo again after a refusal toast', async () => {
    await clearAndSelectAll();

    await tapCheckbox('large1');
    await advanceTime(5000);

    expect(getControl('Undo')).toBeOnTheScreen();
  });

  it('updates Review when it is undone in the viewer', async () => {
    await clearAndSelectAll();
    await tap('Review deletion');
    await tap(/^large2.jpg/);

    await tap('Undo');
    await tap('Close');

    expect(getControl('Nothing to delete')).toBeDisabled();
  });

  it('offers no Undo once a deletion has started', async () => {
    const { mediaLibrary } = await clearAndSelectAll();
    mediaLibrary.respondToDeletionRequest = async () => 'declined';

    await deleteSelection();
    await tap('Done');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('the group list', () => {
  it('sorts by date on request', async () => {
    await launchAndScan({ files: TWO_GROUPS });

    await tap('Sort order: Largest first');
    await openGroup('small1');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });

  it('shows markup and template syntax in a name as text', async () => {
    const name = '<b>$t(app.name) {{count}} & Ёж #1 100%';
    await launchAndScan({
      files: buildCopies('copy', 2, { filename: name, folder: name }),
    });

    expect(
      screen.getAllByRole('checkbox', {
        name: `Select ${name} in ${name} for deletion`,
      }),
    ).toHaveLength(2);
  });
});
