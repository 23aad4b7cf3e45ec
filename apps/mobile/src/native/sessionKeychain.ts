/** Holds the session token in the platform's keychain. */
export interface SessionKeychain {
  readToken(): Promise<string | null>;
  writeToken(sessionToken: string): Promise<void>;
  deleteToken(): Promise<void>;
}
