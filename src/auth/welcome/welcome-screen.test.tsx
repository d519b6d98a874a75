import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@test/render-app';

function renderWelcome(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({ isSignedIn: false, ...options });
}

describe('demos', () => {
  it('turns a printed line into an explained result', async () => {
    await renderWelcome();
    expect(screen.getByText(/^GLU-F/)).toBeOnTheScreen();

    await advanceTime(700);

    expect(screen.getByText('Fasting glucose')).toBeOnTheScreen();
  });

  it('shows the trend demo when it is selected', async () => {
    await renderWelcome();

    fireEvent.press(screen.getByRole('radio', { name: 'Trends' }));

    expect(screen.getByLabelText(/LDL cholesterol falls from 4.3 to 3.0/)).toBeOnTheScreen();
  });

  it('opens the trend demo from the citation in the answer', async () => {
    await renderWelcome();
    fireEvent.press(screen.getByRole('radio', { name: 'Ask' }));

    fireEvent.press(await screen.findByText('Your LDL', {}, { timeout: 3_000 }));

    expect(screen.getByRole('radio', { name: 'Trends' })).toBeChecked();
  });
});

describe('sign-in', () => {
  it.each(['Apple', 'Google'])('opens Home after signing in with %s', async (providerName) => {
    await renderWelcome();

    fireEvent.press(await screen.findByRole('button', { name: `Sign in with ${providerName}` }));

    expect(await screen.findByRole('button', { name: 'Add report' })).toBeOnTheScreen();
  });

  it('shows no button for a provider that the phone lacks', async () => {
    await renderWelcome({
      prepare: ({ device }) => device.identityProviders.apple.isAvailable.mockResolvedValue(false),
    });

    await screen.findByRole('button', { name: 'Sign in with Google' });

    expect(screen.queryByRole('button', { name: 'Sign in with Apple' })).toBeNull();
  });

  it('explains a refused sign-in', async () => {
    await renderWelcome({
      prepare: ({ server }) => server.failRoute('POST /auth/apple', 400, 'identity_token_invalid'),
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Sign in with Apple' }));

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t confirm that sign-in/);
  });
});

describe('legal text', () => {
  it('states that the app is not a medical device', async () => {
    await renderWelcome();

    expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
  });

  it('opens the full disclaimer without a session', async () => {
    await renderWelcome();

    fireEvent.press(screen.getByRole('button', { name: 'Medical disclaimer' }));

    expect(await screen.findByText('In an emergency, call 995')).toBeOnTheScreen();
  });

  it('names the configured data protection contact in the privacy notice', async () => {
    await renderWelcome();

    fireEvent.press(screen.getByRole('button', { name: 'Privacy notice' }));

    expect(await screen.findByText('privacy@terang.example')).toBeOnTheScreen();
  });
});
