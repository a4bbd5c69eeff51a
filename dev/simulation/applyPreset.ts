import {DEFAULT_SETTINGS, type Settings} from '../../src/models/settings';
import {persistedEntitlement} from '../../src/services/storage/persistedEntitlement';
import {persistedSettings} from '../../src/services/storage/persistedSettings';
import type {Simulation} from './createSimulation';
import type {DeviceState} from './SimulatedDevice';

/** The state of the phone before the app launches. By default a free user who is past first launch. */
export interface Preset {
  device?: Partial<DeviceState>;
  settings?: Partial<Settings>;
  isExplorer?: boolean;
}

export const FRESH_INSTALL: Preset = {
  device: {permissions: {camera: 'denied', location: 'denied'}},
  settings: {onboarded: false},
};

export async function applyPreset(
  {device, billing, services}: Simulation,
  preset: Preset,
): Promise<void> {
  device.updateState(preset.device ?? {});
  await persistedSettings.write(services.keyValueStore, {
    ...DEFAULT_SETTINGS,
    onboarded: true,
    ...preset.settings,
  });
  if (preset.isExplorer) {
    billing.completePurchase();
    await persistedEntitlement.write(services.keyValueStore, {
      explorer: true,
      purchaseToken: 'preset',
      verifiedAt: null,
    });
  }
}
