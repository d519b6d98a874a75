import type { FamilyMemberCreation } from '@/api/schema';

import type { AppDriver } from './harness/app-driver';
import { createMember } from './harness/member';
import { defineQueryScenes } from './harness/query-scenes';
import { defineScene } from './harness/scene';

const RELATIVES: FamilyMemberCreation[] = [
  { relation: 'parent', condition: 'Type 2 diabetes', onsetAge: 52 },
  { relation: 'parent', condition: 'High blood pressure', onsetAge: 60 },
  { relation: 'sibling', condition: 'Thalassaemia' },
  {
    relation: 'grandparent',
    condition: 'Heart attack, followed by a triple bypass operation',
    onsetAge: 67,
  },
];

async function openFamily(app: AppDriver, relatives = RELATIVES) {
  const member = await createMember();
  for (const body of relatives) await member.api.POST('/family', { body });
  await app.openScreen('/family', member);
  await app.findText('Add relative').waitFor();
}

defineScene('family-list', ({ app }) => openFamily(app));

defineScene('family-empty', ({ app }) => openFamily(app, []));

defineScene('family-add', async ({ app }) => {
  await openFamily(app);
  await app.pressButton('Add relative');
});

defineScene('family-invalid', async ({ app, page }) => {
  await openFamily(app, []);
  await app.pressButton('Add relative');
  await page.getByLabel('Age at onset').fill('150');
  await app.pressButton('Save');
});

defineScene('family-edit', async ({ app }) => {
  await openFamily(app);
  await app.pressButton(/Type 2 diabetes/);
});

defineScene('family-remove', async ({ app }) => {
  await openFamily(app);
  await app.pressButton(/Type 2 diabetes/);
  await app.pressButton('Remove relative');
});

defineScene('family-offline', async ({ app }) => {
  await openFamily(app);
  await app.setOffline(true);
  await app.findText('You’re offline').waitFor();
});

defineQueryScenes('family', '/family', 'GET /family');
