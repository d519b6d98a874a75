import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { PageSizes, PDFDocument, type PDFPage } from 'pdf-lib';

export type PrintedRow = [name: string, value: string, unit: string, range: string];

export interface ReportContent {
  /** The collection date, such as `2026-03-12`. Null prints none. */
  date?: string | null;
  /** The result rows of each page. */
  pages?: PrintedRow[][];
}

const DEFAULT_ROWS: PrintedRow[] = [
  ['Glucose, Fasting', '130', 'mg/dL', '70 - 99'],
  ['Total Cholesterol', '185', 'mg/dL', '< 200'],
  ['LDL Cholesterol', '112', 'mg/dL', '< 130'],
  ['Creatinine', '0.9', 'mg/dL', '0.6 - 1.2'],
];

const COLUMN_OFFSETS_POINTS = [50, 260, 340, 430];
const LINE_HEIGHT_POINTS = 22;
const TOP_MARGIN_POINTS = 70;

function drawLines(page: PDFPage, lines: string[][]) {
  lines.forEach((cells, lineIndex) => {
    const y = page.getHeight() - TOP_MARGIN_POINTS - lineIndex * LINE_HEIGHT_POINTS;
    cells.forEach((cell, columnIndex) =>
      page.drawText(cell, { x: COLUMN_OFFSETS_POINTS[columnIndex], y, size: 11 }),
    );
  });
}

/** Builds a fictional lab report, in the form that Playwright's `setFiles` takes. */
export async function buildReportPdf({
  date = '2026-03-12',
  pages = [DEFAULT_ROWS],
}: ReportContent = {}) {
  const document = await PDFDocument.create();
  for (const rows of pages) {
    drawLines(document.addPage(PageSizes.A4), [
      ['Example Laboratory'],
      date ? [`Collected: ${format(parseISO(date), 'dd MMM yyyy')}`] : [],
      [],
      ['Test', 'Result', 'Unit', 'Reference Range'],
      ...rows,
    ]);
  }
  const buffer = Buffer.from(await document.save());
  return { name: 'blood-test.pdf', mimeType: 'application/pdf', buffer };
}
