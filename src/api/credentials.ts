interface Credentials {
  token: string;
  /** Called when the server answers 401 to a request that carried `token`. */
  onRejected(): void;
}

let currentCredentials: Credentials | null = null;

export function getCredentials(): Credentials | null {
  return currentCredentials;
}

export function setCredentials(credentials: Credentials | null): void {
  currentCredentials = credentials;
}
