import * as fc from 'fast-check';
import { buildFile, buildPictureFields } from '../builders';

const PICTURE_VERSIONS = [
  buildPictureFields('lake', 40),
  buildPictureFields('lake', 30),
  buildPictureFields('lake', 20),
  buildPictureFields('hill', 40),
  buildPictureFields('hill', 30),
];

/** Files of one version are identical. Versions of one picture are similar. */
export function buildVersionFile(id, { versionIndex, ...fields }) {
  return buildFile(id, {
    content: `version ${versionIndex}`,
    ...PICTURE_VERSIONS[versionIndex],
    ...fields,
  });
}

const fileFields = fc.record({
  versionIndex: fc.nat(PICTURE_VERSIONS.length - 1),
  folder: fc.constantFrom('Camera', 'Camera', 'Download'),
  isFavorite: fc.constantFrom(false, false, false, false, true),
});

// A step picks its group or file by an index modulo the current count.
const index = fc.nat(59);

function defineStep(weight, type, fields = {}) {
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), ...fields }),
  };
}

const externalStep = fc.oneof(
  defineStep(4, 'removeFile', { index }),
  defineStep(3, 'removeKeptCopy', { index }),
  defineStep(3, 'editFile', { index }),
  defineStep(1, 'touchFile', { index }),
  defineStep(2, 'markFavorite', { index }),
  defineStep(2, 'addFile', { fileFields }),
  defineStep(2, 'makeUndeletable', { index }),
  defineStep(1, 'toggleFullStorage'),
  defineStep(4, 'setAccess', {
    status: fc.constantFrom('full', 'partial', 'denied'),
    index,
  }),
);

const optionalExternalStep = fc.option(externalStep, { freq: 2 });
const memberFields = { groupIndex: index, memberIndex: index };

const step = fc.oneof(
  { weight: 5, arbitrary: externalStep },
  defineStep(8, 'toggle', memberFields),
  defineStep(3, 'keepThisOne', memberFields),
  defineStep(2, 'keepAll', { groupIndex: index }),
  defineStep(1, 'showHidden'),
  defineStep(2, 'selectAllButBest'),
  defineStep(2, 'toggleClear'),
  defineStep(2, 'undo'),
  defineStep(2, 'scan'),
  defineStep(2, 'restart'),
  defineStep(2, 'restoreAccess'),
  defineStep(5, 'delete', {
    exclusion: fc.constantFrom(null, null, 'folder', 'similar'),
    stepDuringReview: optionalExternalStep,
    dialogs: fc.array(
      fc.record({
        stepDuringDialog: optionalExternalStep,
        response: fc.constantFrom(
          'confirmed',
          'confirmed',
          'declined',
          'error',
        ),
        isKilled: fc.constantFrom(false, false, false, true),
      }),
      { minLength: 1, maxLength: 3 },
    ),
  }),
);

export const scenarioArbitrary = fc.record({
  library: fc.array(fileFields, { minLength: 6, maxLength: 14, size: 'max' }),
  maxBatchSize: fc.constantFrom(2000, 2),
  steps: fc.array(step, { minLength: 1, maxLength: 30, size: 'max' }),
});
