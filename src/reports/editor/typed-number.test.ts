import { parseTypedNumber, parseTypedResult } from './typed-number';

describe('parseTypedNumber', () => {
  it.each([
    ['5.4', 5.4],
    [' 5.4 ', 5.4],
    ['5,4', 5.4],
    ['0,125', 0.125],
    ['.5', 0.5],
    ['5.', 5],
    ['1.025', 1.025],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,234,567', 1_234_567],
    ['2,50,000', 250_000],
    ['250 000', 250_000],
    ['250\u00a0000', 250_000],
    ['-1.5', -1.5],
    ['−1.5', -1.5],
    ['５．４', 5.4],
  ])('reads %j as %d', (input, expectedValue) => {
    expect(parseTypedNumber(input)).toMatchObject({ status: 'number', value: expectedValue });
  });

  it('keeps the typed precision', () => {
    expect(parseTypedNumber('5.40')).toEqual({ status: 'number', value: 5.4, decimals: 2 });
  });

  it('gives both readings of a comma before three digits', () => {
    expect(parseTypedNumber('7,500')).toEqual({
      status: 'ambiguous',
      wholeReading: '7500',
      decimalReading: '7.500',
    });
  });

  it.each([
    '',
    '.',
    '-',
    '5 4',
    '5..4',
    '5.4.1',
    '1,23,4',
    '1e3',
    '10⁵',
    '0x10',
    'five',
    '0.1234567',
  ])('rejects %j', (input) => {
    expect(parseTypedNumber(input)).toEqual({ status: 'invalid' });
  });
});

describe('parseTypedResult', () => {
  it.each([
    ['<0.5', '<0.5'],
    ['< 0,50', '<0.50'],
    ['>= 90', '>=90'],
    ['≤5', '≤5'],
  ])('normalises the comparator result %j', (input, expectedText) => {
    expect(parseTypedResult(input, 'mg/L')).toEqual({ status: 'text', text: expectedText });
  });

  it('reports an ambiguous number after a comparator', () => {
    expect(parseTypedResult('>1,000', 'IU/L')).toMatchObject({ status: 'ambiguous' });
  });

  it.each(['Non-reactive', '2+', '0-2', '1:80'])('leaves %j as text', (input) => {
    expect(parseTypedResult(input, '')).toEqual({ status: 'text', text: input });
  });

  it('ignores the chosen unit after a number', () => {
    expect(parseTypedResult('5.4 MMOL/L', 'mmol/L')).toMatchObject({ value: 5.4 });
  });

  it('does not read a number with another unit as being in the chosen one', () => {
    expect(parseTypedResult('97 mg/dL', 'g/dL')).toEqual({ status: 'text', text: '97 mg/dL' });
  });

  it('keeps a word that ends with the unit’s letters', () => {
    expect(parseTypedResult('Normal', 'L')).toEqual({ status: 'text', text: 'Normal' });
  });
});
