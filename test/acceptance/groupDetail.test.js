import { screen } from '@testing-library/react-native';
import { buildCopies } from '../builders';
import {
  getCheckbox,
  getControl,
  launchAndScan,
  openGroup,
  tap,
} from './appDriver';

const TWO_GROUPS = [
  ...buildCopies('large', 2, { sizeBytes: 3000 }),
  ...buildCopies('small', 2, { createdAt: '2026-09-01T12:00:00.000Z' }),
];

describe('Group Detail', () => {
  it('shows the size, dimensions, date and folder of a member', async () => {
    await launchAndScan({ files: TWO_GROUPS });

    await openGroup('large1');

    expect(screen.getByLabelText('large1.jpg')).toHaveTextContent(
      /3 KB · 4000×3000.*3 Mar 2026, 07:00.*Camera.*Oldest copy/,
    );
  });

  it('does not call a copy the oldest when the dates are equal', async () => {
    await launchAndScan({ files: TWO_GROUPS });

    await openGroup('small1');

    expect(screen.queryByText('Oldest copy')).toBeNull();
  });

  it('claims only the same still image for Live Photos', async () => {
    await launchAndScan({
      files: buildCopies('live', 2, { isLivePhoto: true }),
    });

    await openGroup('live1');

    expect(screen.getByText('Same still image')).toBeOnTheScreen();
  });

  it('moves to the next group', async () => {
    await launchAndScan({ files: TWO_GROUPS });
    await openGroup('large1');

    await tap('Next group');

    expect(screen.getByText('small1.jpg')).toBeOnTheScreen();
  });
});

describe('Keep all', () => {
  async function keepLargeGroup() {
    await launchAndScan({ files: TWO_GROUPS });
    await openGroup('large1');
    await tap('Keep all');
  }

  it('takes the group out of the totals', async () => {
    await keepLargeGroup();

    expect(getControl('1 file selected, 1 KB', 'summary')).toBeOnTheScreen();
  });

  it('returns to the group and its selection on Undo', async () => {
    await keepLargeGroup();

    await tap('Undo');

    expect(getCheckbox('large2')).toBeChecked();
  });

  it('does not call the library cleaned when every group was kept', async () => {
    await keepLargeGroup();

    await tap('Keep all');

    expect(screen.getByText('Nothing left to review')).toBeOnTheScreen();
  });

  it('shows the group again from Settings', async () => {
    await keepLargeGroup();
    await tap('Back');
    await tap('Back');
    await tap('Settings');

    await tap('Hidden groups, 1 group you chose to keep, Show again');
    await tap('Back');

    expect(getControl('2 groups', 'group')).toBeOnTheScreen();
  });
});
