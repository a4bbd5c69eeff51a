import {type KeyboardEvent, type ReactElement, useState, useSyncExternalStore} from 'react';
import {VIEWPOINTS} from '../../seed/viewpoints';
import type {Simulation} from '../../simulation/createSimulation';
import {RangeField, SelectField} from './fields';
import {turnDevice} from '../../simulation/movement';
import {RouteWalkField} from './RouteWalkField';

const DRAG_DEG_PER_PIXEL = 0.3;
const COORDINATE_PATTERN = /^\s*(-?\d+(?:\.\d+)?)[\s,]+(-?\d+(?:\.\d+)?)\s*$/;

type ViewpointName = keyof typeof VIEWPOINTS;

export function PoseControls({
  simulation: {device, routeWalker},
}: {
  simulation: Simulation;
}): ReactElement {
  const state = useSyncExternalStore(device.subscribe, device.getState);
  const [viewpointName, setViewpointName] = useState<ViewpointName>('fort');

  function jumpToViewpoint(name: ViewpointName): void {
    setViewpointName(name);
    device.updateState(VIEWPOINTS[name]);
  }

  function jumpToCoordinate({key, currentTarget: input}: KeyboardEvent<HTMLInputElement>): void {
    input.setCustomValidity('');
    if (key !== 'Enter') {
      return;
    }
    const [, lat, lon] =
      COORDINATE_PATTERN.exec(input.value.replaceAll('−', '-'))?.map(Number) ?? [];
    if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) {
      device.updateState({lat, lon});
      input.value = '';
      input.blur();
    } else {
      input.setCustomValidity('Enter latitude and longitude in degrees, such as 35.8989, 14.5146.');
      input.reportValidity();
    }
  }

  return (
    <fieldset>
      <legend>Position and direction</legend>
      <SelectField
        label="Sample town"
        value={viewpointName}
        options={Object.keys(VIEWPOINTS) as ViewpointName[]}
        onChange={jumpToViewpoint}
      />
      <label>
        Jump to coordinates
        <input
          placeholder={`${state.lat.toFixed(5)}, ${state.lon.toFixed(5)}`}
          onKeyDown={jumpToCoordinate}
        />
      </label>
      <RouteWalkField routeWalker={routeWalker} />
      <div
        className="drag-pad"
        onPointerDown={event => event.currentTarget.setPointerCapture(event.pointerId)}
        onPointerMove={({buttons, movementX, movementY}) =>
          buttons > 0 &&
          turnDevice(device, movementX * DRAG_DEG_PER_PIXEL, -movementY * DRAG_DEG_PER_PIXEL)
        }>
        Drag to look around
      </div>
      <RangeField
        label="Heading"
        unit="°"
        min={0}
        max={359}
        value={state.headingDeg}
        onChange={headingDeg => device.updateState({headingDeg})}
      />
      <RangeField
        label="Pitch"
        unit="°"
        min={-89}
        max={89}
        value={state.pitchDeg}
        onChange={pitchDeg => device.updateState({pitchDeg})}
      />
      <RangeField
        label="Roll"
        unit="°"
        min={-90}
        max={90}
        value={state.rollDeg}
        onChange={rollDeg => device.updateState({rollDeg})}
      />
      <RangeField
        label="GPS error"
        unit=" m"
        min={1}
        max={100}
        value={state.accuracyM}
        onChange={accuracyM => device.updateState({accuracyM})}
      />
      <RangeField
        label="Compass error"
        unit="°"
        min={1}
        max={60}
        value={state.headingAccuracyDeg}
        onChange={headingAccuracyDeg => device.updateState({headingAccuracyDeg})}
      />
    </fieldset>
  );
}
