import {computeBearingDeg} from '../../src/domain/geo/sphere';
import {createRouteTrack, getTrackCoordinate} from '../../src/domain/guidance/routeTrack';
import type {RouteTrack} from '../../src/models/guidance';
import type {Route} from '../../src/models/route';
import type {SimulatedDevice} from './SimulatedDevice';

/** The walker faces the point this far ahead, which rounds off its turns. */
const LOOKAHEAD_M = 10;

/** Carries the device along the route that the app received last. */
export class RouteWalker {
  track: RouteTrack | null = null;
  alongM = 0;

  constructor(private readonly device: SimulatedDevice) {}

  setRoute(route: Route): void {
    this.track = createRouteTrack(route);
    this.alongM = 0;
  }

  getRemainingM(): number {
    return (this.track?.lengthM ?? 0) - this.alongM;
  }

  /** Takes one step, which is one position sample. Does nothing at the end of the route. */
  advance(stepM: number): void {
    if (!this.track || this.getRemainingM() === 0) {
      return;
    }
    const previousPosition = getTrackCoordinate(this.track, this.alongM);
    this.alongM = Math.min(this.alongM + stepM, this.track.lengthM);
    const target = getTrackCoordinate(this.track, this.alongM + LOOKAHEAD_M);
    this.device.updateState({
      ...getTrackCoordinate(this.track, this.alongM),
      headingDeg: computeBearingDeg(previousPosition, target),
    });
  }
}
