import { useTranslation } from 'react-i18next';
import { IconNote } from '@/components/molecules';
import { formatBytes, formatDate, formatFolder } from '@/utils/format';

function describeFilter({ minBytes, maxBytes, from, to, folders }, t) {
  const limits = [
    folders.length === 1 && formatFolder(folders[0]),
    folders.length > 1 && t('scope.folders', { count: folders.length }),
    minBytes !== null && t('scope.minSize', { size: formatBytes(minBytes) }),
    maxBytes !== null && t('scope.maxSize', { size: formatBytes(maxBytes) }),
    from && t('scope.from', { date: formatDate(from) }),
    to && t('scope.to', { date: formatDate(to) }),
  ];
  return t('scope.filtered', { limits: limits.filter(Boolean).join(', ') });
}

/** Says so when a scan did not cover the whole library. */
export function ScanScope({ scan }) {
  const { t } = useTranslation();
  return (
    <>
      {scan.accessScope === 'partial' && (
        <IconNote icon="images" text={t('scope.partial')} />
      )}
      {scan.filter && (
        <IconNote icon="funnel" text={describeFilter(scan.filter, t)} />
      )}
    </>
  );
}
