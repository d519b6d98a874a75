import { expect, test } from './harness/fixtures';
import { createMemberWithSeries, RISING_LDL } from './harness/yearly-reports';

test('a biomarker in two reports needs a third before it has a label', async ({ app, page }) => {
  const member = await createMemberWithSeries({
    name: 'HbA1c',
    values: ['5.4', '5.9'],
    unit: '%',
    range: '4.0 - 6.0',
  });
  await app.openScreen('/', member);

  await app.openTab('Trends');

  const row = page.getByRole('button', { name: /^HbA1c,/ });
  await expect(row).toContainText('Need 3 reports');
  await expect(row).not.toContainText(/Improving|Stable|Worth attention/);
});

test('LDL rising from 100 to 125 over two years is worth attention', async ({ app, page }) => {
  await app.openScreen('/', await createMemberWithSeries(RISING_LDL));

  await app.openTab('Trends');

  await expect(page.getByRole('button', { name: /^LDL cholesterol,/ })).toContainText(
    'Worth attention',
  );
});

test('a point on the chart leads to its report row', async ({ app, page }) => {
  const member = await createMemberWithSeries(RISING_LDL);
  const oldestPoint = (await member.api.GET('/trends')).data!.items[0].points[0];
  await app.openScreen('/biomarkers/ldl_cholesterol', member);

  await page.getByRole('img', { name: /3 readings/ }).click({ position: { x: 60, y: 100 } });
  await page
    .getByRole('button', { name: /^12 Mar/ })
    .first()
    .click();

  await expect(page).toHaveURL(new RegExp(`rowId=${oldestPoint.rowId}`));
});
