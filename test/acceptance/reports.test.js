import { screen } from '@testing-library/react-native';
import { buildCopies, buildFile } from '../builders';
import {
  deleteSelection,
  getControl,
  getHeading,
  launchAndScan,
  tap,
} from './appDriver';

const files = [
  ...buildCopies('copy', 2, { sizeBytes: 2000 }),
  buildFile('old', {
    sizeBytes: 6000,
    folder: 'Download',
    createdAt: '2016-08-15T12:00:00.000Z',
  }),
];

async function openReportsFromResults() {
  await tap('Back');
  await tap(/^Reports/);
}

describe('Reports', () => {
  beforeEach(() => launchAndScan({ files, isPremium: true }));

  it.each([
    ['img', '20% of 10 KB can be recovered'],
    ['button', 'Camera: 4 KB, 2 KB recoverable, 50%'],
    ['radio', 'Mar 2026: 4 KB, 2 KB recoverable'],
  ])('gives a screen reader the %s "%s"', async (role, label) => {
    await openReportsFromResults();

    expect(getControl(label, role)).toBeOnTheScreen();
  });

  it('shows the figures of a tapped folder', async () => {
    await openReportsFromResults();

    await tap(/^Camera:/);

    expect(screen.getByText('2 KB recoverable · 50%')).toBeOnTheScreen();
  });

  it('shows the months of another year', async () => {
    await openReportsFromResults();

    await tap(/^2016:/, 'tab');

    expect(
      screen.getByText('Aug 2016 · 6 KB · 0 B recoverable'),
    ).toBeOnTheScreen();
  });

  it('opens one of the largest groups', async () => {
    await openReportsFromResults();

    await tap(/^copy1.jpg: 2 identical copies/);

    expect(getHeading('2 identical copies')).toBeOnTheScreen();
  });

  it('follows a deletion', async () => {
    await deleteSelection();
    await tap('Done');

    await openReportsFromResults();

    expect(getControl('0% of 8 KB can be recovered', 'img')).toBeOnTheScreen();
  });
});
