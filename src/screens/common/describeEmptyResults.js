import { formatBytes } from '@/utils/format';

function getMainMessage({ scan, foundGroupCount, deletedBytes }, t) {
  if (foundGroupCount === 0) {
    const count = scan.filesScanned - scan.filesSkipped;
    return t(
      scan.similarityEnabled ? 'results.none.both' : 'results.none.exact',
      { count },
    );
  }
  return deletedBytes > 0
    ? t('results.cleaned.deleted', { size: formatBytes(deletedBytes) })
    : t('results.cleaned.message');
}

/**
 * Explains results that have no visible group.
 *
 * @param {import('@/services/storage/ResultsRepository').ResultsHeader} header
 */
export function describeEmptyResults(header, t) {
  const { hiddenGroupCount } = header.summary;
  const hiddenNote =
    hiddenGroupCount > 0 &&
    t('results.hiddenNote', { count: hiddenGroupCount });
  return {
    isCleaned: header.foundGroupCount > 0,
    message: [getMainMessage(header, t), hiddenNote].filter(Boolean).join(' '),
  };
}
