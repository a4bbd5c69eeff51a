import type {Permissions} from '../../src/services/device/permissions';
import type {SimulatedDevice} from './SimulatedDevice';

export function createSimulatedPermissions(device: SimulatedDevice): Permissions {
  return {
    getStatuses: async () => device.getState().permissions,
    async requestPermission(name) {
      const {permissions, permissionAnswers} = device.getState();
      const showsPrompt = permissions[name] === 'denied' || permissions[name] === 'approximate';
      if (showsPrompt) {
        device.requests.push(`permission:${name}`);
        device.updateState({permissions: {...permissions, [name]: permissionAnswers[name]}});
      }
      return device.getState().permissions;
    },
    async openAppSettings() {
      device.requests.push('appSettings');
    },
    async openLocationSettings() {
      device.requests.push('locationSettings');
    },
  };
}
