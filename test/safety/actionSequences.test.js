import * as fc from 'fast-check';
import { createScannedStores, SIMILARITY_OPTIONS } from '../createTestStores';
import { CoverageCounter, getPropertyOptions } from './propertyOptions';
import { buildVersionFile, scenarioArbitrary } from './sequenceArbitraries';
import { checkSelections } from './sequenceInvariants';
import { runStep } from './sequenceSteps';

// The property proves nothing about a situation that no case reaches.
const REQUIRED_SITUATIONS = [
  'toggle:accepted',
  'toggle:keepOne',
  'toggle:locked',
  'toggle:hidden',
  'undo:effective',
  'keepThisOne',
  'scan:completed',
  'scan:failed',
  'restart',
  'killedInDialog',
  'request:later',
  'sent:identical',
  'sent:similar',
  'deleted',
  'deleted:keptCopyMissing',
  'declined',
  'unknown',
  'missing:alreadyGone',
  'missing:notVisible',
  'failed:blocked',
  'failed:changed',
  'failed:becameFavorite',
  'failed:notRemoved',
  'failed:interrupted',
];

async function runScenario({ library, maxBatchSize, steps }, coverage) {
  const app = await createScannedStores({
    files: library.map((fields, index) =>
      buildVersionFile(`file${index}`, fields),
    ),
    deletionPolicy: { maxBatchSize, supportsTrash: false },
    scanOptions: SIMILARITY_OPTIONS,
  });
  const simulation = {
    app,
    coverage,
    writeCount: 0,
    externallyRemovedIds: new Set(),
    ungrantedIds: new Set(),
  };
  for (const step of steps) {
    await runStep(simulation, step);
    checkSelections(simulation);
  }
}

it('keeps a copy and reports true statuses after any sequence of actions', async () => {
  const coverage = new CoverageCounter();

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, scenario =>
      runScenario(scenario, coverage),
    ),
    getPropertyOptions(200),
  );

  expect(coverage.findUncovered(REQUIRED_SITUATIONS, 3)).toEqual([]);
});
