import { fireEvent, screen } from '@testing-library/react-native';

import type { User } from '@/api/schema';
import { buildUser } from '@test/api/account';
import { selectDate } from '@test/fake-date-picker';
import { advanceTime, renderApp } from '@test/render-app';

function renderOnboarding(overrides: Partial<User> = {}) {
  return renderApp({
    state: { user: buildUser({ acceptedDisclaimerVersion: null, ...overrides }) },
  });
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(1);
}

async function acceptDisclaimer() {
  await pressButton('Continue');
  fireEvent.press(screen.getByRole('checkbox'));
  await pressButton('Accept and continue');
}

it('opens Home without any personal details', async () => {
  await renderOnboarding();

  await acceptDisclaimer();

  expect(await screen.findByRole('button', { name: 'Add report' })).toBeOnTheScreen();
});

it('sends the details in one request with the consent', async () => {
  const { server } = await renderOnboarding();
  await pressButton('Date of birth, Pick a date');
  selectDate('1980-06-15');
  fireEvent.press(screen.getByRole('radio', { name: 'Female' }));
  fireEvent.changeText(screen.getByLabelText('Height'), '162');

  await acceptDisclaimer();

  expect(server.listRequests('PATCH /account').map((request) => request.body)).toEqual([
    { dob: '1980-06-15', sexAtBirth: 'female', heightCm: 162, acceptedDisclaimerVersion: 1 },
  ]);
});

it('clears a date of birth', async () => {
  const { server } = await renderOnboarding({ dob: '1980-06-15' });

  await pressButton('Clear birth date');
  await acceptDisclaimer();

  expect(server.state.user.dob).toBeNull();
});

it('rejects a height in metres', async () => {
  await renderOnboarding();
  fireEvent.changeText(screen.getByLabelText('Height'), '1.62');

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/in centimetres/);
});

it('disables acceptance until the box is ticked', async () => {
  await renderOnboarding();

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Accept and continue' })).toBeDisabled();
});

it('keeps the details when going back a step', async () => {
  await renderOnboarding();
  fireEvent.changeText(screen.getByLabelText('Height'), '162');
  await pressButton('Continue');

  await pressButton('Back');

  expect(screen.getByLabelText('Height')).toHaveDisplayValue('162');
});

it('shows a failed save', async () => {
  const { server } = await renderOnboarding();
  server.failRoute('PATCH /account');

  await acceptDisclaimer();

  expect(screen.getByRole('alert')).toHaveTextContent(/went wrong on our side/);
});

it('returns to Welcome on sign-out', async () => {
  await renderOnboarding();

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});
