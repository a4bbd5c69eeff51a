export type Units = 'metric' | 'imperial';

export interface Settings {
  units: Units;
  voice: boolean;
  labelCap: number;
  onboarded: boolean;
  /** Consent to a language model whose vendor receives usage metrics. */
  hasIntroModelConsent: boolean;
}

export const MIN_LABEL_CAP = 5;
export const MAX_LABEL_CAP = 30;

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  voice: true,
  labelCap: 15,
  onboarded: false,
  hasIntroModelConsent: false,
};
