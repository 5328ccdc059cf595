import '@/translations';
import {
  formatBytes,
  formatCount,
  formatDate,
  formatDimensions,
  formatShare,
} from './format';

describe('formatBytes', () => {
  it.each([
    [0, '0 B'],
    [412_000, '412 KB'],
    [999_999, '1 MB'],
    [1_000_000, '1 MB'],
    [1_840_000_000, '1.84 GB'],
    [1e12, '1 TB'],
  ])('formats %d as %s', (sizeBytes, expected) => {
    expect(formatBytes(sizeBytes)).toBe(expected.replace(' ', '\u00a0'));
  });
});

describe('formatShare', () => {
  it.each([
    [0, '0%'],
    [0.0001, '<0.1%'],
    [0.045, '4.5%'],
    [0.583, '58%'],
  ])('formats %d as %s', (fraction, expected) => {
    expect(formatShare(fraction)).toBe(expected);
  });
});

describe('missing values', () => {
  it('names an unknown date', () => {
    expect(formatDate(null)).toBe('No date');
  });

  it('names unknown dimensions', () => {
    expect(formatDimensions({ width: 0, height: 0 })).toBe(
      'Dimensions unknown',
    );
  });
});

describe('formatCount', () => {
  it('groups digits', () => {
    expect(formatCount(12_480)).toBe('12,480');
  });

  it('creates no Intl.NumberFormat for a new value', () => {
    const numberFormat = jest.spyOn(Intl, 'NumberFormat');

    formatCount(987_654);

    expect(numberFormat).not.toHaveBeenCalled();
  });
});
