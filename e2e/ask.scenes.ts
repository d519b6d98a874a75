import { askQuestion } from './harness/ask-screen';
import { createMember } from './harness/member';
import { defineQueryScenes } from './harness/query-scenes';
import { defineScene } from './harness/scene';
import { createMemberWithSeries, RISING_LDL } from './harness/yearly-reports';

type Fixtures = Parameters<typeof askQuestion>[0];

const TREND_QUESTION = 'Is my cholesterol changing?';

async function openAnswer(fixtures: Fixtures, question: string, expectedText: string | RegExp) {
  await fixtures.app.openScreen('/ask', await createMemberWithSeries(RISING_LDL));
  await askQuestion(fixtures, question);
  await fixtures.app.findText(expectedText).waitFor();
}

defineScene('ask-no-records', async ({ app }) => {
  await app.openScreen('/ask', await createMember());
  await app.findText('Upload a report first').waitFor();
});

defineScene('ask-suggestions', async ({ app }) => {
  await app.openScreen('/ask', await createMemberWithSeries(RISING_LDL));
  await app.findText('Try asking').waitFor();
});

defineScene('ask-answer', (fixtures) => openAnswer(fixtures, TREND_QUESTION, 'Evidence'));

defineScene('ask-urgent', (fixtures) =>
  openAnswer(fixtures, 'My chest is tight and I can’t breathe', 'Get help now'),
);

defineScene('ask-referral', (fixtures) =>
  openAnswer(fixtures, 'Should I start a statin?', 'Check with a clinician'),
);

defineScene('ask-unanswered', (fixtures) =>
  openAnswer(fixtures, 'Will it rain tomorrow?', 'Not in your records'),
);

defineScene('ask-evidence', async (fixtures) => {
  await openAnswer(fixtures, TREND_QUESTION, 'Evidence');
  await fixtures.app.pressButton(/^See all/);
});

defineScene('ask-clear', async (fixtures) => {
  await openAnswer(fixtures, TREND_QUESTION, 'Evidence');
  await fixtures.app.pressButton('Clear conversation');
});

defineScene('ask-offline', async (fixtures) => {
  await openAnswer(fixtures, 'What is my latest LDL?', 'Evidence');
  await fixtures.app.setOffline(true);
  await fixtures.app.findText('You’re offline').waitFor();
});

defineScene('ask-pending', async (fixtures) => {
  await fixtures.app.stallRequests('POST /chat');
  await openAnswer(fixtures, TREND_QUESTION, 'Looking through your records');
});

defineScene('ask-send-error', async (fixtures) => {
  await fixtures.app.failRequests('POST /chat');
  await openAnswer(fixtures, TREND_QUESTION, /^Try again$/);
});

defineQueryScenes('ask', '/ask', 'GET /chat');
