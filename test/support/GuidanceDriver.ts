import {formatAnnouncement} from '../../src/assets/strings/formatGuidance';
import {toCoordinate} from '../../src/domain/geo/sphere';
import {transitionGuidance} from '../../src/domain/guidance/guidanceMachine';
import {IDLE_SESSION} from '../../src/domain/guidance/guidanceSession';
import {buildCoordinate, buildPlace} from './builders';

const STEP_M = 1.4;

/** Feeds the guidance machine one sample a second, and records what it would say. */
export class GuidanceDriver {
  session = IDLE_SESSION;
  spokenTexts = [];
  routeRequestTimes = [];
  #isVoiceBusy;
  #at = 0;
  #point = [0, 0];
  #units;

  /**
   * Starts at the origin; with a `route` the session is active. With `isVoiceBusy` an announcement
   * lasts until the test ends it.
   */
  constructor(route = null, {units = 'metric', isVoiceBusy = false, ...placeFields} = {}) {
    this.#units = units;
    this.#isVoiceBusy = isVoiceBusy;
    const destination = route ? {featurePoint: toCoordinate(route.route.at(-1))} : {};
    this.place = buildPlace({name: 'Old Fort', ...destination, ...placeFields});
    this.send({type: 'started', id: 'test', place: this.place, hasLocationPermission: true, at: 0});
    if (route) {
      this.sample([0, 0]);
      this.send({type: 'routeReceived', route});
    }
  }

  send(event) {
    const previous = this.session;
    this.session = transitionGuidance(previous, event);
    const {announcement, routeRequest} = this.session;
    if (routeRequest && routeRequest !== previous.routeRequest) {
      this.routeRequestTimes.push(this.#at);
    }
    if (announcement && announcement !== previous.announcement) {
      this.spokenTexts.push(formatAnnouncement(announcement, this.place, this.#units));
    }
    if (announcement && !this.#isVoiceBusy) {
      this.send({type: 'announcementEnded'});
    }
  }

  /** Lets time pass without a sample. */
  wait(seconds) {
    this.#at += 1000 * seconds;
    this.send({type: 'clockTicked', at: this.#at});
  }

  /** Reports `point`, an [eastM, northM] pair, `count` times. */
  sample(point, {count = 1, accuracyM = 5} = {}) {
    this.#point = point;
    for (let index = 0; index < count; index++) {
      this.wait(1);
      const sample = {...buildCoordinate(...point), accuracyM, at: this.#at};
      this.send({type: 'positionSampled', sample, at: this.#at});
    }
  }

  /** Walks straight to each point in turn, and stands at the last until the estimate settles. */
  walk(...points) {
    for (const [endEastM, endNorthM] of points) {
      const [eastM, northM] = this.#point;
      const stepCount = Math.ceil(Math.hypot(endEastM - eastM, endNorthM - northM) / STEP_M);
      for (let step = 1; step <= stepCount; step++) {
        const fraction = step / stepCount;
        this.sample([
          eastM + fraction * (endEastM - eastM),
          northM + fraction * (endNorthM - northM),
        ]);
      }
    }
    this.sample(this.#point, {count: 8});
  }
}
