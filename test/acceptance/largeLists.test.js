import { screen } from '@testing-library/react-native';
import { SelectionStore } from '@/store/SelectionStore';
import { buildCopies } from '../builders';
import {
  deleteSelection,
  launchAndScan,
  openGroup,
  tap,
  tapCheckbox,
} from './appDriver';

const MAX_RENDERED_ROWS = 60;

const MANY_GROUPS = Array.from({ length: 2000 }, (_, index) =>
  buildCopies(`g${index}-`, 2, { sizeBytes: 16 }),
).flat();
const ONE_LARGE_GROUP = buildCopies('copy', 2000, { sizeBytes: 16 });

function countRenderedFiles() {
  return screen.getAllByText(/^copy\d+\.jpg$/).length;
}

describe('large results', () => {
  it('virtualizes Results', async () => {
    await launchAndScan({ files: MANY_GROUPS });

    expect(screen.getAllByText('2 identical copies').length).toBeLessThan(
      MAX_RENDERED_ROWS,
    );
  });

  it.each([
    ['Group Detail', () => openGroup('copy1')],
    ['Review', () => tap('Review deletion')],
    ['Outcome', deleteSelection],
  ])('virtualizes %s', async (_, openScreen) => {
    await launchAndScan({ files: ONE_LARGE_GROUP });

    await openScreen();

    expect(countRenderedFiles()).toBeLessThan(MAX_RENDERED_ROWS);
  });

  it('renders only the card of a tapped checkbox again', async () => {
    await launchAndScan({ files: MANY_GROUPS });
    // Each render of a card calls this once.
    const getMembers = jest.spyOn(SelectionStore.prototype, 'getMembers');

    await tapCheckbox('g1-2');

    expect(getMembers.mock.calls.map(([group]) => group.bestId)).toEqual([
      'g1-1',
    ]);
  });
});
