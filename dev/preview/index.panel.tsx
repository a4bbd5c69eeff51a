import {type ReactElement, useEffect, useRef, useState} from 'react';
import {createRoot} from 'react-dom/client';
import type {Simulation} from '../simulation/createSimulation';
import {SelectField} from './panel/fields';
import {PoseControls} from './panel/PoseControls';
import {SystemControls} from './panel/SystemControls';
import {useKeyboardMovement} from './panel/useKeyboardMovement';
import {SIMULATION_READY_EVENT} from './previewWindow';

const PHONE_SIZES = {
  '390 × 844': {width: 390, height: 844},
  '320 × 568': {width: 320, height: 568},
};

type PhoneSize = keyof typeof PHONE_SIZES;

function Preview(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [simulation, setSimulation] = useState<Simulation | null>(null);
  const [phoneSize, setPhoneSize] = useState<PhoneSize>('390 × 844');
  useKeyboardMovement(simulation?.device, frameRef);

  useEffect(() => {
    const onReady = (event: Event): void =>
      setSimulation((event as CustomEvent<Simulation>).detail);
    window.addEventListener(SIMULATION_READY_EVENT, onReady);
    return () => window.removeEventListener(SIMULATION_READY_EVENT, onReady);
  }, []);

  return (
    <>
      <iframe
        ref={frameRef}
        title="Phone"
        src={`/phone.html${location.search}`}
        {...PHONE_SIZES[phoneSize]}
      />
      <aside>
        <h1>Yonder preview</h1>
        <p>
          {simulation
            ? 'Arrow keys turn and tilt the phone. W, A, S and D walk.'
            : 'Building the app…'}
        </p>
        {simulation && <PoseControls simulation={simulation} />}
        {simulation && (
          <SystemControls simulation={simulation} frameRef={frameRef}>
            <SelectField
              label="Screen"
              value={phoneSize}
              options={Object.keys(PHONE_SIZES) as PhoneSize[]}
              onChange={size => setPhoneSize(size)}
            />
          </SystemControls>
        )}
      </aside>
    </>
  );
}

createRoot(document.getElementById('root')!).render(<Preview />);
