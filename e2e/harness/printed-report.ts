import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { test, type Page } from '@playwright/test';

import { rootDirectory } from './settings';

/** A section heading, or the cells of one result. */
export type TableLine = string | [name: string, value: string, unit: string, range: string];

export const LOCKED_PDF_PASSWORD = 'open-sesame';

const A4_PIXELS = { width: 794, height: 1123 };
const PHOTO_SCALE = 2;

const STYLE = `<style>
  body { margin: 0; font: 15px/1.5 sans-serif; color: #1c2430 }
  section { box-sizing: border-box; height: 1122px; padding: 70px 90px; background: white }
  h1 { margin: 0; padding-bottom: 10px; font-size: 26px; color: #24507a; border-bottom: 3px solid }
  table { width: 100%; margin-top: 20px; border-collapse: collapse }
  th, td { padding: 5px 8px; text-align: left }
  thead { background: #e8eef5 }
  tbody th { padding-top: 18px }
</style>`;

function escapeHtml(text: string) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

export function formatTable(lines: TableLine[]) {
  const rows = lines.map((line) =>
    typeof line === 'string'
      ? `<th colspan="4">${escapeHtml(line)}`
      : line.map((cell) => `<td>${escapeHtml(cell)}`).join(''),
  );
  const header = '<thead><tr><th>Test<th>Result<th>Unit<th>Reference Range</thead>';
  return `<table>${header}<tr>${rows.join('<tr>')}</table>`;
}

/** Returns one page of a fictional report, with `details` such as its date under the letterhead. */
export function formatPage(details: string[], contentHtml: string) {
  return `<section><h1>Example Medical Centre</h1><p>${details.join('<br>')}</p>${contentHtml}</section>`;
}

async function renderHtml(page: Page, html: string, capture: (page: Page) => Promise<Buffer>) {
  const browser = page.context().browser()!;
  const renderer = await browser.newPage({ viewport: A4_PIXELS, deviceScaleFactor: PHOTO_SCALE });
  await renderer.setContent(`<!doctype html>${STYLE}${html}`);
  return capture(renderer).finally(() => renderer.close());
}

export async function renderPdf(page: Page, ...pagesHtml: string[]) {
  const buffer = await renderHtml(page, pagesHtml.join(''), (renderer) =>
    renderer.pdf({ format: 'A4', printBackground: true }),
  );
  return { name: 'health-screening.pdf', mimeType: 'application/pdf', buffer };
}

/** Returns the page lying slightly askew on a desk. */
export async function renderPhoto(page: Page, pageHtml: string) {
  const desk =
    '<style>body { background: #8a7a66 } section { rotate: 1.2deg; scale: 0.93 }</style>';
  const buffer = await renderHtml(page, desk + pageHtml, (renderer) =>
    renderer.screenshot({ type: 'jpeg' }),
  );
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** The default report of `buildReportPdf`, encrypted by qpdf, since pdf-lib cannot encrypt. */
export async function readLockedPdf() {
  const buffer = await readFile(path.join(rootDirectory, 'e2e/fixtures/locked.pdf'));
  return { name: 'locked.pdf', mimeType: 'application/pdf', buffer };
}

/** Returns the path of a 25 MB file, since Playwright passes a buffer that large very slowly. */
export async function writeOversizedPdf() {
  const filePath = test.info().outputPath('scan.pdf');
  await writeFile(filePath, Buffer.alloc(25 * 1024 * 1024, '%PDF-1.7\n'));
  return filePath;
}
