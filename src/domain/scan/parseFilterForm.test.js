import { parseFilterForm, parseMegabytes } from './parseFilterForm';

const EMPTY_FORM = {
  minSizeText: '',
  maxSizeText: '',
  from: null,
  to: null,
  folders: [],
};

describe('parseMegabytes', () => {
  it.each([
    ['2', 2_000_000],
    ['2.5', 2_500_000],
    ['2,5', 2_500_000],
    [' 2 ', 2_000_000],
    ['2.', 2_000_000],
    ['.5', 500_000],
    ['0,125', 125_000],
    ['8.2', 8_200_000],
    ['2 MB', 2_000_000],
    ['٢٫٥', 2_500_000],
    ['２', 2_000_000],
    ['0', 0],
    ['', null],
    ['  ', null],
  ])('reads %p as %p bytes', (text, bytes) => {
    expect(parseMegabytes(text)).toEqual({ bytes, error: null });
  });

  it.each([
    ['abc', 'notNumber'],
    ['2.5.1', 'notNumber'],
    ['.', 'notNumber'],
    ['1e3', 'notNumber'],
    ['2 GB', 'notNumber'],
    ['-2', 'negative'],
    ['−2', 'negative'],
    ['1,500', 'ambiguous'],
  ])('rejects %p as %s', (text, error) => {
    expect(parseMegabytes(text)).toEqual({ bytes: null, error });
  });
});

describe('parseFilterForm', () => {
  it('returns no filter for an empty form', () => {
    expect(parseFilterForm(EMPTY_FORM)).toMatchObject({
      filter: null,
      isValid: true,
    });
  });

  it('accepts equal bounds', () => {
    expect(
      parseFilterForm({ ...EMPTY_FORM, minSizeText: '2', maxSizeText: '2,0' }),
    ).toMatchObject({
      filter: { minBytes: 2_000_000, maxBytes: 2_000_000 },
      isValid: true,
    });
  });

  it.each([
    [{ minSizeText: '10', maxSizeText: '9' }, { minSize: 'reversed' }],
    [{ maxSizeText: 'x' }, { maxSize: 'notNumber' }],
    [{ from: '2026-02-02', to: '2026-02-01' }, { dates: 'reversed' }],
  ])('rejects %j with %j', (fields, errors) => {
    expect(parseFilterForm({ ...EMPTY_FORM, ...fields })).toMatchObject({
      errors,
      isValid: false,
    });
  });
});
