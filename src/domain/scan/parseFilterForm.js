const BYTES_PER_MEGABYTE = 1_000_000;

// The decimal keypads of Arabic and Persian locales type these characters. In
// both ranges, the low four bits of the code point are the digit.
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

// "1,500" is 1500 in some locales and 1.5 in others.
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2},\d{3}$/;
const DECIMAL_NUMBER = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

function normalizeSizeText(text) {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGITS, digit => digit.charCodeAt(0) % 16)
    .replace(ARABIC_DECIMAL_SEPARATOR, '.')
    .replace('\u2212', '-')
    .trim()
    .replace(/([\d.,])\s*mb$/i, '$1');
}

/**
 * @param {string} text A size in MB. Empty means no limit.
 * @returns {{ bytes: number | null, error: 'notNumber' | 'negative' | 'ambiguous' | null }}
 */
export function parseMegabytes(text) {
  const number = normalizeSizeText(text);
  if (number === '') return { bytes: null, error: null };
  if (!DECIMAL_NUMBER.test(number)) return { bytes: null, error: 'notNumber' };
  if (number.startsWith('-')) return { bytes: null, error: 'negative' };
  if (AMBIGUOUS_NUMBER.test(number)) return { bytes: null, error: 'ambiguous' };
  const megabytes = Number(number.replace(',', '.'));
  return { bytes: Math.round(megabytes * BYTES_PER_MEGABYTE), error: null };
}

function getRangeError(minimum, maximum) {
  return minimum !== null && maximum !== null && minimum > maximum
    ? 'reversed'
    : null;
}

/**
 * @param {{ minSizeText: string, maxSizeText: string, from: string | null,
 *   to: string | null, folders: string[] }} form
 * @returns {{
 *   filter: import('@/domain/model').ScanFilter | null,
 *   errors: { minSize: string | null, maxSize: string | null, dates: string | null },
 *   isValid: boolean,
 * }} `filter` is null when the form sets no limit.
 */
export function parseFilterForm({
  minSizeText,
  maxSizeText,
  from,
  to,
  folders,
}) {
  const { bytes: minBytes, error: minError } = parseMegabytes(minSizeText);
  const { bytes: maxBytes, error: maxError } = parseMegabytes(maxSizeText);
  const errors = {
    minSize: minError ?? getRangeError(minBytes, maxBytes),
    maxSize: maxError,
    dates: getRangeError(from, to),
  };
  const hasLimit =
    folders.length > 0 ||
    [minBytes, maxBytes, from, to].some(bound => bound !== null);
  return {
    filter: hasLimit ? { minBytes, maxBytes, from, to, folders } : null,
    errors,
    isValid: Object.values(errors).every(error => error === null),
  };
}
