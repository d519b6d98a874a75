import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { api, unwrapResponse } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import type { EmailCodeReceipt, EmailCodeVerification, IdentityProvider } from '@/api/schema';
import { publicConfigQuery } from '@/api/shared-queries';
import { useDevice } from '@/device/device';

import { startSession } from './session';

const IDENTITY_PROVIDERS: IdentityProvider[] = ['apple', 'google'];

export function useRequestEmailCodeMutation(): UseMutationResult<EmailCodeReceipt, Error, string> {
  return useMutation({
    mutationFn: (email) => unwrapResponse(api.POST('/auth/email/request', { body: { email } })),
  });
}

/** On success the session status changes, and the route guards open Onboarding or Home. */
export function useVerifyEmailCodeMutation(): UseMutationResult<
  void,
  Error,
  EmailCodeVerification
> {
  const device = useDevice();
  return useMutation({
    async mutationFn(body) {
      await startSession(device, await unwrapResponse(api.POST('/auth/email/verify', { body })));
    },
  });
}

/** Cancelling the provider's prompt is a success that leaves the member signed out. */
export function useIdentitySignInMutation(): UseMutationResult<void, Error, IdentityProvider> {
  const device = useDevice();
  return useMutation({
    async mutationFn(provider) {
      const nonce = randomUUID();
      const nonceDigest = await device.cipher.computeDigest(nonce);
      const idToken = await device.identityProviders[provider].requestIdToken(nonceDigest);
      if (!idToken) return;
      const call = api.POST(`/auth/${provider}`, { body: { idToken, nonce } });
      await startSession(device, await unwrapResponse(call));
    },
  });
}

/** The providers that both this phone and the server support, in display order. */
export function useIdentityProviders(): IdentityProvider[] {
  const { identityProviders } = useDevice();
  const { data: publicConfig } = useQuery(publicConfigQuery);
  const { data: availability } = useQuery({
    queryKey: queryKeys.identityProviders,
    queryFn: async () => ({
      apple: await identityProviders.apple.isAvailable(),
      google: await identityProviders.google.isAvailable(),
    }),
    meta: { isPersisted: false },
  });
  return IDENTITY_PROVIDERS.filter(
    (provider) => availability?.[provider] && publicConfig?.identityProviders.includes(provider),
  );
}
