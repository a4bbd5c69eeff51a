import type {Preset} from '../simulation/applyPreset';
import type {Simulation} from '../simulation/createSimulation';

/** Dispatched on the window that frames the phone, with the `Simulation` as its detail. */
export const SIMULATION_READY_EVENT = 'simulationready';

declare global {
  interface Window {
    /** The control panel and the browser tests drive the stand-ins through it. */
    simulation: Simulation;
    /** Set by a browser test before the page loads. */
    preset?: Preset;
    /** Set by a browser test, to change the stand-ins before the app launches. */
    arrangeSimulation?(simulation: Simulation): void | Promise<void>;
  }
}
