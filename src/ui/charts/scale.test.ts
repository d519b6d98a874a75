import { computeDomain, computeLineDomain, resolveBand, scaleToPercent } from './scale';

describe('computeDomain', () => {
  it.each([
    { values: [100, 112, 125], band: { high: 130 } },
    { values: [14], band: { low: 3.9, high: 6 } },
    { values: [5, 5, 5], band: {} },
    { values: [-2.5, 1], band: { low: -2, high: 2 } },
  ])('leaves a margin around $values and $band', ({ values, band }) => {
    const [min, max] = computeDomain(values, band);
    const marks = [...values, ...Object.values(band)];

    expect(min).toBeLessThan(Math.min(...marks));
    expect(max).toBeGreaterThan(Math.max(...marks));
  });

  it('starts at zero rather than below it for non-negative values', () => {
    expect(computeDomain([0.1, 9])[0]).toBe(0);
  });

  it('does not treat a gap as zero', () => {
    expect(computeDomain([400, null, 450])).toEqual(computeDomain([400, 450]));
  });

  it('has a positive span when every value is zero', () => {
    const [min, max] = computeDomain([0, 0]);
    expect(max).toBeGreaterThan(min);
  });

  it('draws a change of 1% as nearly flat', () => {
    const domain = computeDomain([140, 141.4]);
    expect(scaleToPercent(141.4, domain) - scaleToPercent(140, domain)).toBeLessThan(5);
  });
});

describe('computeLineDomain', () => {
  it('includes the nearest bound and omits a distant one', () => {
    expect(computeLineDomain([52, 60], { low: 75, high: 250 })).toEqual(computeDomain([52, 75]));
  });
});

describe('resolveBand', () => {
  it.each([
    { band: { low: 2, high: 250 }, expectedExtent: [2, 10] },
    { band: { low: 2, high: 8 }, expectedExtent: [2, 8] },
    { band: { low: null, high: 8 }, expectedExtent: [-1, 8] },
    { band: { low: 0, high: null }, expectedExtent: [0, 10] },
    { band: { low: null, high: null }, expectedExtent: null },
  ])('resolves $band to $expectedExtent', ({ band, expectedExtent }) => {
    expect(resolveBand(band, [-1, 10])).toEqual(expectedExtent);
  });
});
