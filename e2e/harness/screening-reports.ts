import type { Page } from '@playwright/test';

import { createMember, seedReport } from './member';
import { formatPage, formatTable, renderPdf, type TableLine } from './printed-report';

type YearlyLine = string | [name: string, values: [string, string], unit: string, range: string];

const SCREENING_PAGES: YearlyLine[][] = [
  [
    'LIPID PROFILE',
    ['Total Cholesterol', ['5.1', '5.8'], 'mmol/L', '< 5.2'],
    ['LDL Cholesterol', ['3.2', '3.9'], 'mmol/L', '< 3.4'],
    ['HDL Cholesterol', ['1.3', '1.4'], 'mmol/L', '> 1.0'],
    ['Triglycerides', ['1.4', '1.1'], 'mmol/L', '< 1.7'],
    'DIABETES',
    ['Glucose, Fasting', ['5.1', '5.4'], 'mmol/L', '3.9 - 6.0'],
    ['HbA1c', ['5.6', '5.6'], '%', ''],
    'KIDNEY FUNCTION',
    ['Creatinine', ['74', '71'], 'umol/L', '45 - 84'],
    ['eGFR', ['>90', '>90'], 'mL/min/1.73m2', '> 60'],
  ],
  [
    'FULL BLOOD COUNT',
    ['Haemoglobin', ['12.9', '13.4'], 'g/dL', '11.5 - 15.0'],
    ['Platelets', ['251', '268'], 'x10^9/L', '150 - 400'],
    'OTHER TESTS',
    ['Vitamin D', ['19', '24'], 'ng/mL', '30 - 100'],
    ['HBsAg', ['Non-reactive', 'Non-reactive'], '', ''],
    ['Zonulin', ['31', '34'], 'ng/mL', '< 48'],
  ],
];

/** Returns the pages of the screening of 2025 (`yearIndex` 0) or 2026 (1). */
export function formatScreeningPages(yearIndex: 0 | 1) {
  return SCREENING_PAGES.map((lines) => {
    const yearLines = lines.map((line): TableLine =>
      typeof line === 'string' ? line : [line[0], line[1][yearIndex], line[2], line[3]],
    );
    return formatPage([`Collected: 12 Mar ${2025 + yearIndex}`], formatTable(yearLines));
  });
}

/** Creates a member with two yearly screenings, and returns the later one. */
export async function createMemberWithScreenings(page: Page) {
  const member = await createMember();
  const seedScreening = async (yearIndex: 0 | 1, title: string) => {
    const { buffer } = await renderPdf(page, ...formatScreeningPages(yearIndex));
    return seedReport(member, { buffer, title, type: 'screening' });
  };
  const previousReport = await seedScreening(0, 'Company health check');
  return { member, previousReport, report: await seedScreening(1, 'Annual screening') };
}

export const ULTRASOUND_PAGE = formatPage(
  ['Date of examination: 20 May 2026'],
  `<h3>ULTRASOUND ABDOMEN</h3>
  <p><b>FINDINGS:</b><br>The liver shows increased echogenicity. No focal lesion is seen.
  A 4 mm gallbladder polyp is noted. There is no hydronephrosis.</p>
  <p><b>IMPRESSION:</b><br>Mild fatty liver. Small gallbladder polyp.</p>
  <p><b>RECOMMENDATION:</b><br>Follow-up ultrasound in 12 months is suggested.</p>`,
);
