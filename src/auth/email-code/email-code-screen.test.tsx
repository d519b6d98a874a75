import { fireEvent, screen } from '@testing-library/react-native';

import { EMAIL_CODE } from '@test/api/account';
import { advanceTime, renderApp, type TestEnvironment } from '@test/render-app';

async function submitEmail(prepare?: (environment: TestEnvironment) => void) {
  const app = await renderApp({ url: '/email-code', isSignedIn: false, prepare });
  fireEvent.changeText(screen.getByLabelText('Email address'), ' member@example.com ');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await advanceTime(1);
  return app;
}

async function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  await advanceTime(1);
}

function lockEmail({ server }: TestEnvironment) {
  server.failRoute('POST /auth/email/verify', 429, 'email_locked', { retryAfterSeconds: 900 });
}

describe('email step', () => {
  it('shows a refused address beside the field', async () => {
    await submitEmail(({ server }) =>
      server.failRoute('POST /auth/email/request', 400, 'invalid_email'),
    );

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address like/);
  });

  it('continues to the code when one was sent moments ago', async () => {
    await submitEmail(({ server }) =>
      server.failRoute('POST /auth/email/request', 429, 'resend_too_soon', {
        retryAfterSeconds: 20,
      }),
    );

    expect(screen.getByText('Resend code in 0:20')).toBeOnTheScreen();
  });

  it('keeps the address when the member goes back to change it', async () => {
    await submitEmail();

    fireEvent.press(screen.getByRole('button', { name: 'Change email' }));

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(/member@example.com/);
  });
});

describe('code step', () => {
  it.each([EMAIL_CODE, ' 123 456 '])('signs in as soon as "%s" is entered', async (code) => {
    await submitEmail();

    await enterCode(code);

    expect(await screen.findByRole('button', { name: 'Add report' })).toBeOnTheScreen();
  });

  it('clears a wrong code and says so', async () => {
    await submitEmail();

    await enterCode('000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/code isn’t right/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('retries the same code after a server failure', async () => {
    const { server } = await submitEmail();
    server.failRoute('POST /auth/email/verify');
    await enterCode(EMAIL_CODE);
    server.restoreRoute('POST /auth/email/verify');

    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(await screen.findByRole('button', { name: 'Add report' })).toBeOnTheScreen();
  });

  it('offers a resend only after 60 seconds', async () => {
    await submitEmail();

    await advanceTime(59_000);
    expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
    await advanceTime(1_000);

    expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
  });

  it('restarts the countdown after a resend', async () => {
    await submitEmail();
    await advanceTime(60_000);

    fireEvent.press(screen.getByRole('button', { name: 'Resend code' }));

    expect(await screen.findByText('Resend code in 1:00')).toBeOnTheScreen();
  });

  it('replaces the field with the waiting time during a lockout', async () => {
    await submitEmail(lockEmail);

    await enterCode('000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/wait 15 minutes/);
    expect(screen.queryByLabelText('6-digit code')).toBeNull();
  });

  it('allows a resend once the lockout ends', async () => {
    await submitEmail(lockEmail);
    await enterCode('000000');

    await advanceTime(899_000);
    expect(screen.getByRole('button', { name: 'Resend code' })).toBeDisabled();
    await advanceTime(1_000);

    expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
  });
});
