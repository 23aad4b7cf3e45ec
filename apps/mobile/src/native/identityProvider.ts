export interface IdentityProvider {
  /** Opens the provider's sign-in page. Resolves to null when the user cancels. */
  requestIdentityToken(): Promise<string | null>;
}
