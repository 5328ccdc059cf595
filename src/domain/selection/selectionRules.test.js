import {
  buildCopies,
  buildFile,
  buildPictureFields,
} from '../../../test/builders';
import {
  createScannedStores,
  findGroup,
  getAllSelectedIds,
  getLibraryIds,
  getMemberIds,
  getOutcomeStatuses,
  reviewAndDelete,
  SIMILARITY_OPTIONS,
  toggleAssets,
} from '../../../test/createTestStores';

const LARGE = buildPictureFields('lake', 4000);
const SMALL = buildPictureFields('lake', 1000);

function scanForSimilar(files) {
  return createScannedStores({ files, scanOptions: SIMILARITY_OPTIONS });
}

function getSimilarMembers(app) {
  return app.selection.getMembers(app.results.groupsByKind.similar[0]);
}

function keepSimilarAsset(app, assetId) {
  app.selection.keepInsteadOfBest(findGroup(app, assetId, 'similar'), assetId);
}

describe('protected copies', () => {
  it.each([
    ['favorite', { isFavorite: true }],
    ['livePhoto', { isLivePhoto: true }],
  ])(
    'leaves a newer copy unselected with the reason %s',
    async (protectionReason, fields) => {
      const app = await createScannedStores({
        files: [buildFile('a'), buildFile('b', { content: 'a', ...fields })],
      });

      expect(app.selection.getMembers(findGroup(app, 'b'))[1]).toMatchObject({
        isSelected: false,
        protectionReason,
      });
    },
  );

  it('preselects a Live Photo when the best copy is one too', async () => {
    const app = await createScannedStores({
      files: buildCopies('a', 2, { isLivePhoto: true }),
    });

    expect(getAllSelectedIds(app)).toEqual(['a2']);
  });

  it('unselects a Live Photo that becomes the only one', async () => {
    const files = buildCopies('a', 3, { isLivePhoto: true });
    files[1].asset.isLivePhoto = false;
    const app = await createScannedStores({ files });
    app.mediaLibrary.removeFile('a1');

    await reviewAndDelete(app);

    expect(getMemberIds(app)).toEqual([['a2', 'a3']]);
    expect(getAllSelectedIds(app)).toEqual([]);
  });

  it.each([{ filename: 'IMG_1.CR3' }, { mimeType: 'image/x-adobe-dng' }])(
    'preselects neither a JPEG nor its RAW file with %j',
    async fields => {
      const app = await scanForSimilar([
        buildFile('raw', { ...LARGE, ...fields }),
        buildFile('jpeg', SMALL),
      ]);

      expect(getSimilarMembers(app)[1].protectionReason).toBe('rawPair');
      expect(getAllSelectedIds(app)).toEqual([]);
    },
  );

  it('protects a screenshot in a similar group but not in an identical one', async () => {
    const app = await scanForSimilar([
      ...buildCopies('a', 2, { ...LARGE, isScreenshot: true }),
      buildFile('b', { ...SMALL, isScreenshot: true }),
    ]);

    expect(getSimilarMembers(app)[1].protectionReason).toBe('documentImage');
    expect(getAllSelectedIds(app)).toEqual(['a2']);
  });

  it('lets the user select a protected copy by hand', async () => {
    const app = await createScannedStores({
      files: buildCopies('a', 2, { isFavorite: true }),
    });

    toggleAssets(app, ['a2']);
    await reviewAndDelete(app);

    expect(getLibraryIds(app)).toEqual(['a1']);
  });
});

describe('an identical group inside a similar group', () => {
  const files = [...buildCopies('a', 2, SMALL), buildFile('b', LARGE)];

  it('is locked there, so one deletion cannot take both copies', async () => {
    const app = await scanForSimilar(files);

    expect(toggleAssets(app, ['a1'], 'similar')).toBe('locked');
    await reviewAndDelete(app);

    expect(getLibraryIds(app)).toEqual(['a1', 'b']);
  });

  it('appears as its best unselected copy, with a link to its group', async () => {
    const app = await scanForSimilar(files);

    toggleAssets(app, ['a2', 'a1']);

    expect(getSimilarMembers(app)).toMatchObject([
      { asset: { id: 'b' }, bestReason: 'mostPixels', lockingGroupId: null },
      { asset: { id: 'a2' }, lockingGroupId: findGroup(app, 'a1').id },
    ]);
  });

  it('becomes an ordinary, unselected member when one file is left', async () => {
    const app = await scanForSimilar(files);
    toggleAssets(app, ['a2', 'a1']);

    await reviewAndDelete(app);

    expect(getSimilarMembers(app)[1]).toMatchObject({
      asset: { id: 'a2' },
      isSelected: false,
      lockingGroupId: null,
    });
  });

  it('does not lend a selected copy to the similar group as its kept copy', async () => {
    const app = await scanForSimilar(files);
    toggleAssets(app, ['b'], 'similar');
    app.mediaLibrary.removeFile('a1');

    await reviewAndDelete(app);

    expect(getOutcomeStatuses(app)).toEqual({
      a2: 'failed:blocked',
      b: 'failed:blocked',
    });
  });
});

describe('Keep this one', () => {
  it.each([
    ['selects an ordinary best copy', [buildFile('b', LARGE)], ['b']],
    [
      'does not select a protected best copy',
      [buildFile('b', { ...LARGE, isLivePhoto: true })],
      [],
    ],
    ['does not select a locked best copy', buildCopies('b', 2, LARGE), ['b2']],
  ])('unselects the candidate and %s', async (_, bestFiles, expectedIds) => {
    const app = await scanForSimilar([...bestFiles, buildFile('c', SMALL)]);

    keepSimilarAsset(app, 'c');

    expect(getAllSelectedIds(app)).toEqual(expectedIds);
  });

  it('ends the similar group once its best photo is deleted', async () => {
    const app = await scanForSimilar([
      buildFile('b', LARGE),
      buildFile('c', SMALL),
      buildFile('d', { ...SMALL, isFavorite: true }),
    ]);
    keepSimilarAsset(app, 'c');

    await reviewAndDelete(app);

    expect(getLibraryIds(app)).toEqual(['c', 'd']);
    expect(getMemberIds(app, 'similar')).toEqual([]);
  });
});
