import {type ReactElement, useEffect, useState} from 'react';
import type {RouteWalker} from '../../simulation/RouteWalker';
import {SelectField} from './fields';

const STEP_INTERVAL_MS = 250;
const SPEEDS_M_PER_S = {stand: 0, walk: 1.4, run: 5, 'fast-forward': 20};

type Pace = keyof typeof SPEEDS_M_PER_S;

export function RouteWalkField({routeWalker}: {routeWalker: RouteWalker}): ReactElement {
  const [pace, setPace] = useState<Pace>('stand');

  useEffect(() => {
    if (pace === 'stand') {
      return undefined;
    }
    const stepM = (SPEEDS_M_PER_S[pace] * STEP_INTERVAL_MS) / 1000;
    const timer = setInterval(() => routeWalker.advance(stepM), STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [pace, routeWalker]);

  return (
    <SelectField
      label="Walk the current route"
      value={pace}
      options={Object.keys(SPEEDS_M_PER_S) as Pace[]}
      onChange={selectedPace => setPace(selectedPace)}
    />
  );
}
