import type { ViewStyle } from 'react-native';

import type { BoundingBox, ReportDetail } from '@/api/schema';

/** Assumed until extraction has measured the page. */
const A4_ASPECT_RATIO = 210 / 297;

// The crop's dimensions are fractions of the page's width.
const CROP_SIDE_MARGIN = 0.025;
/** Shows part of the neighbouring lines, so that the crop reads as a piece of the page. */
const CROP_VERTICAL_MARGIN = 0.06;
/** Limits the magnification of a short line. */
const MIN_CROP_WIDTH = 0.45;
const HIGHLIGHT_MARGIN = 0.007;

export function listPageNumbers(pageCount: number): number[] {
  return Array.from({ length: pageCount }, (_, index) => index + 1);
}

/** Returns the page's width divided by its height. */
export function getPageAspectRatio({ pages }: ReportDetail, pageNumber: number): number {
  const page = pages.find((candidate) => candidate.pageNumber === pageNumber);
  return page?.width && page.height ? page.width / page.height : A4_ASPECT_RATIO;
}

/** Returns a box of the given size, centred on `box` as nearly as the page's edges allow. */
function resizeBox(box: BoundingBox, requestedWidth: number, requestedHeight: number): BoundingBox {
  const width = Math.min(1, requestedWidth);
  const height = Math.min(1, requestedHeight);
  return {
    x: Math.max(0, Math.min(1 - width, box.x + (box.width - width) / 2)),
    y: Math.max(0, Math.min(1 - height, box.y + (box.height - height) / 2)),
    width,
    height,
  };
}

export function computeCropBox(line: BoundingBox, pageAspectRatio: number): BoundingBox {
  return resizeBox(
    line,
    Math.max(MIN_CROP_WIDTH, line.width + 2 * CROP_SIDE_MARGIN),
    line.height + 2 * CROP_VERTICAL_MARGIN * pageAspectRatio,
  );
}

export function computeHighlightBox(line: BoundingBox, pageAspectRatio: number): BoundingBox {
  return resizeBox(
    line,
    line.width + 4 * HIGHLIGHT_MARGIN,
    line.height + 2 * HIGHLIGHT_MARGIN * pageAspectRatio,
  );
}

/** Returns the whole page in fractions of `crop`. */
export function invertBox(crop: BoundingBox): BoundingBox {
  return {
    x: -crop.x / crop.width,
    y: -crop.y / crop.height,
    width: 1 / crop.width,
    height: 1 / crop.height,
  };
}

/** Returns the style that places a view at `box`, in fractions of its parent. */
export function createBoxStyle({ x, y, width, height }: BoundingBox): ViewStyle {
  return {
    position: 'absolute',
    left: `${x * 100}%`,
    top: `${y * 100}%`,
    width: `${width * 100}%`,
    height: `${height * 100}%`,
  };
}
