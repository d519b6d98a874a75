import { computeCropBox, invertBox } from './page-geometry';

const PAGE_ASPECT_RATIO = 0.7;

describe('computeCropBox', () => {
  const lines = [
    { x: 0.1, y: 0.3, width: 0.8, height: 0.02 },
    { x: 0, y: 0, width: 0.1, height: 0.02 },
    { x: 0.875, y: 0.984375, width: 0.125, height: 0.015625 },
    { x: 0, y: 0, width: 1, height: 1 },
  ];

  it.each(lines)('contains the line %j', (line) => {
    const crop = computeCropBox(line, PAGE_ASPECT_RATIO);

    expect(crop.x).toBeLessThanOrEqual(line.x);
    expect(crop.y).toBeLessThanOrEqual(line.y);
    expect(crop.x + crop.width).toBeGreaterThanOrEqual(line.x + line.width);
    expect(crop.y + crop.height).toBeGreaterThanOrEqual(line.y + line.height);
  });

  it.each(lines)('stays on the page for the line %j', (line) => {
    const crop = computeCropBox(line, PAGE_ASPECT_RATIO);

    expect(Math.min(crop.x, crop.y)).toBeGreaterThanOrEqual(0);
    expect(Math.max(crop.x + crop.width, crop.y + crop.height)).toBeLessThanOrEqual(1);
  });
});

describe('invertBox', () => {
  it('scales and offsets the page so that the crop fills its frame', () => {
    expect(invertBox({ x: 0.25, y: 0.5, width: 0.5, height: 0.125 })).toEqual({
      x: -0.5,
      y: -4,
      width: 2,
      height: 8,
    });
  });
});
