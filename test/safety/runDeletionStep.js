import { MediaLibraryError } from '@/domain/MediaLibraryError';
import { waitForever } from '../createTestStores';
import { findRequestViolations } from './sequenceInvariants';

/**
 * Opens Review, taps Delete and answers each system dialog, while the library
 * changes in between.
 *
 * @param {import('./sequenceSteps').Simulation} simulation
 */
export async function runDeletionStep(simulation, step, runStep) {
  const { app, coverage } = simulation;
  const { review, deletion, mediaLibrary } = app;
  await review.open();
  if (step.exclusion === 'folder') review.toggleFolder('Download');
  if (step.exclusion === 'similar') review.toggleSimilar();
  const reviewedEntries = review.entries;
  await runStep(simulation, step.stepDuringReview);

  // The app catches what a dialog throws, so violations are asserted afterwards.
  const violations = [];
  let dialogCount = 0;
  const isKilled = await new Promise((resolve, reject) => {
    mediaLibrary.respondToDeletionRequest = async assets => {
      const dialog = step.dialogs[dialogCount % step.dialogs.length];
      coverage.record(dialogCount === 0 ? 'request:first' : 'request:later');
      dialogCount += 1;
      violations.push(
        ...findRequestViolations(simulation, assets, reviewedEntries),
      );
      await runStep(simulation, dialog.stepDuringDialog);

      if (dialog.isKilled) {
        if (dialog.response === 'confirmed') {
          assets.forEach(asset => mediaLibrary.removeFile(asset.id));
        }
        resolve(true);
        return waitForever();
      }
      if (dialog.response === 'error') {
        throw new MediaLibraryError('unreadable', 'deleteAssets failed');
      }
      return dialog.response;
    };
    deletion.deleteReviewed().then(() => resolve(false), reject);
  });

  expect(violations).toEqual([]);
  coverage.record('killedInDialog', isKilled);
  if (isKilled) await runStep(simulation, { type: 'restart' });
  review.close();
}
