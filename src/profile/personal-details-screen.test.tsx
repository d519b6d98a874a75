import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { selectDate } from '@test/fake-date-picker';
import { advanceTime, renderApp } from '@test/render-app';

async function renderWithEditedHeight() {
  const app = await renderApp({ url: '/profile' });
  await userEvent.press(screen.getByRole('button', { name: /Personal details/ }));
  fireEvent.changeText(screen.getByLabelText(/^Height/), '171');
  await advanceTime(1);
  return app;
}

async function pressSave() {
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime(1);
}

it('shows a saved height on Profile', async () => {
  await renderWithEditedHeight();

  await pressSave();

  expect(await screen.findByText('171 cm')).toBeOnTheScreen();
});

it('saves the calendar day that was picked', async () => {
  const { server } = await renderWithEditedHeight();

  await userEvent.press(screen.getByRole('button', { name: /^Date of birth/ }));
  selectDate('1981-04-17');
  await pressSave();

  expect(server.state.user.dob).toBe('1981-04-17');
});

it('refetches trends, whose ranges depend on the details', async () => {
  const { server } = await renderWithEditedHeight();

  await pressSave();

  expect(server.listRequests('GET /trends')).toHaveLength(2);
});

it('keeps the input when saving fails', async () => {
  const { server } = await renderWithEditedHeight();
  server.failRoute('PATCH /account');

  await pressSave();

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Height/)).toHaveDisplayValue('171');
});

it('asks before discarding a change', async () => {
  await renderWithEditedHeight();

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
