import { t } from 'i18next';
import moment from 'moment';
import prettyBytes from 'pretty-bytes';

/** Decimal units, as in the phones' storage screens: 1 MB is 1,000,000 bytes. */
export function formatBytes(sizeBytes) {
  return prettyBytes(sizeBytes, { nonBreakingSpace: true }).replace('kB', 'KB');
}

export function formatCount(count) {
  return t('format.count', { count });
}

export function formatDate(time) {
  return time ? moment(time).format(t('format.date')) : t('format.noDate');
}

export function formatDateTime(time) {
  return time ? moment(time).format(t('format.dateTime')) : t('format.noDate');
}

/** "Today, 9:12" for a recent time, else the date. */
export function formatRecentTime(time) {
  const dateFormat = t('format.date');
  return moment(time).calendar({
    sameDay: t('format.today'),
    lastDay: t('format.yesterday'),
    lastWeek: dateFormat,
    nextDay: dateFormat,
    nextWeek: dateFormat,
    sameElse: dateFormat,
  });
}

export function formatDimensions({ width, height }) {
  return width > 0 && height > 0
    ? `${width}×${height}`
    : t('format.noDimensions');
}

export function formatFolder(folder) {
  return folder || t('format.noFolder');
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatSizeAndDimensions(asset) {
  return joinDetails([formatBytes(asset.sizeBytes), formatDimensions(asset)]);
}

export function formatSizeAndFolder({ sizeBytes, folder }) {
  return joinDetails([formatBytes(sizeBytes), formatFolder(folder)]);
}

/** A fraction as a percentage, with one decimal below 10%. */
export function formatShare(fraction) {
  const percent = 100 * fraction;
  const rounded = Number(percent.toFixed(percent < 10 ? 1 : 0));
  return t('format.percent', {
    value: rounded === 0 && percent > 0 ? '<0.1' : rounded,
  });
}
