import { resolveApiUrl } from '@/api/api-url';
import type { IdentityProvider } from '@/api/schema';
import type { IdentityAdapter } from '@/device/identity';

import { getDevSetting } from './settings';

const DEFAULT_EMAILS: Record<IdentityProvider, string> = {
  apple: 'new.member@terang.example',
  google: 'demo@terang.example',
};

/** Gets its ID token from the development server, which then verifies it like a real one. */
export function createTestIdentity(provider: IdentityProvider): IdentityAdapter {
  return {
    isAvailable: async () => true,

    async requestIdToken(nonceDigest) {
      const email = getDevSetting('identityEmail') ?? DEFAULT_EMAILS[provider];
      const response = await fetch(resolveApiUrl('/dev/identity-token'), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ provider, subject: email, email, nonce: nonceDigest }),
      });
      if (!response.ok) throw new Error(`POST /dev/identity-token returned ${response.status}`);
      return (await response.json()).idToken;
    },
  };
}
