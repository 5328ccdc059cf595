import { formatBytes } from '@/utils/format';

function getTextKey({ foundGroupCount, summary }) {
  if (foundGroupCount === 0) return 'results.none';
  return summary.hiddenGroupCount > 0 ? 'results.kept' : 'results.cleaned';
}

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
 * Explains results that have no visible group. `textKey` is the translation key
 * of a `stamp`, a `title` and a `shortTitle`.
 *
 * @param {import('@/services/storage/ResultsRepository').ResultsHeader} header
 */
export function describeEmptyResults(header, t) {
  if (!header.isIntact)
    return { textKey: 'results.lost', message: t('results.lost.message') };
  const { hiddenGroupCount } = header.summary;
  const hiddenNote =
    hiddenGroupCount > 0 &&
    t('results.hiddenNote', { count: hiddenGroupCount });
  return {
    textKey: getTextKey(header),
    message: [getMainMessage(header, t), hiddenNote].filter(Boolean).join(' '),
  };
}
