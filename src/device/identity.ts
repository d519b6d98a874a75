export interface IdentityAdapter {
  /** False when this phone or this build cannot sign in with the provider. */
  isAvailable(): Promise<boolean>;
  /** Returns an ID token whose nonce claim is `nonceDigest`, or null when the member cancels. */
  requestIdToken(nonceDigest: string): Promise<string | null>;
}
