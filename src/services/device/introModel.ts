export interface IntroModel {
  /** True where the model's vendor receives usage metrics, so the user must opt in first. */
  requiresConsent: boolean;
  /** Resolves to null when the model is unavailable, refuses or fails. */
  generate(sourceText: string): Promise<string | null>;
}
