import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useReducer,
  useSyncExternalStore,
} from 'react';
import type {PermissionStatuses} from '../../../src/models/permissions';
import {STORE_OUTCOMES} from '../../../test/fakes/FakeBilling';
import type {Simulation} from '../../simulation/createSimulation';
import {CheckboxField, SelectField} from './fields';

const PERMISSION_STATUSES = ['granted', 'denied', 'blocked'] as const;

interface SystemControlsProps {
  simulation: Simulation;
  frameRef: RefObject<HTMLIFrameElement | null>;
  children: ReactNode;
}

export function SystemControls({
  simulation,
  frameRef,
  children,
}: SystemControlsProps): ReactElement {
  const {device, billing, introModel} = simulation;
  const state = useSyncExternalStore(device.subscribe, device.getState);
  const [, rerender] = useReducer(count => count + 1, 0);

  function updateFake<Fake extends object>(fake: Fake, changes: Partial<Fake>): void {
    Object.assign(fake, changes);
    rerender();
  }

  /** The app reads permissions when it returns from the system settings, which this imitates. */
  function changePermissions(changes: Partial<PermissionStatuses>): void {
    device.updateState({permissions: {...state.permissions, ...changes}});
    frameRef.current?.contentDocument?.dispatchEvent(new Event('visibilitychange'));
  }

  function resetInstallation(): void {
    localStorage.clear();
    location.reload();
  }

  return (
    <fieldset>
      <legend>Phone</legend>
      {children}
      <SelectField
        label="Camera permission"
        value={state.permissions.camera}
        options={PERMISSION_STATUSES}
        onChange={camera => changePermissions({camera})}
      />
      <SelectField
        label="Location permission"
        value={state.permissions.location}
        options={[...PERMISSION_STATUSES, 'approximate']}
        onChange={location => changePermissions({location})}
      />
      <CheckboxField
        label="Location services"
        value={state.areLocationServicesEnabled}
        onChange={areLocationServicesEnabled => device.updateState({areLocationServicesEnabled})}
      />
      <CheckboxField
        label="GPS signal"
        value={state.hasPositionSignal}
        onChange={hasPositionSignal => device.updateState({hasPositionSignal})}
      />
      <CheckboxField
        label="Network"
        value={state.isOnline}
        onChange={isOnline => device.updateState({isOnline})}
      />
      <CheckboxField
        label="On-device model"
        value={introModel.isAvailable}
        onChange={isAvailable => updateFake(introModel, {isAvailable})}
      />
      <SelectField
        label="Store outcome"
        value={billing.outcome}
        options={STORE_OUTCOMES}
        onChange={outcome => updateFake(billing, {outcome})}
      />
      <button onClick={() => billing.completePurchase()}>Complete a pending purchase</button>
      <button onClick={resetInstallation}>Reset settings and purchase</button>
    </fieldset>
  );
}
