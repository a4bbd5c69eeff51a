import {getInstruction} from '../../../src/domain/guidance/instruction';
import {getRemainingM} from '../../../src/domain/guidance/routeProgress';
import {buildCoordinate, buildRectangle} from '../../support/builders';
import {GuidanceDriver} from '../../support/GuidanceDriver';
import {replayWalk, summarizeWalks} from '../../support/replayWalk';
import {buildRoute, buildRouteWith} from '../../support/routeBuilders';
import {createSeededRandom} from '../../support/seededRandom';

const STRAIGHT_ROUTE = buildRoute([0, 0], [0, 200]);
const CORNER_ROUTE = buildRouteWith(
  {streetName: 'High Street'},
  [0, 0],
  [0, 100, 'left', 'Rampart Street'],
  [-150, 100],
);

describe('routing', () => {
  test('the first sample requests a route to the featurePoint', () => {
    const driver = new GuidanceDriver(null, {featurePoint: buildCoordinate(30, 300)});
    driver.sample([10, 0]);
    expect(driver.session.routeRequest).toMatchObject({
      from: buildCoordinate(10, 0),
      to: buildCoordinate(30, 300),
    });
  });

  test('further samples leave the pending request alone', () => {
    const driver = new GuidanceDriver();
    driver.walk([0, 10]);
    expect(driver.routeRequestTimes).toHaveLength(1);
  });

  test('a missing route fails the session, and says so', () => {
    const driver = new GuidanceDriver();
    driver.send({type: 'failed', failure: 'routeNotFound'});
    expect(driver.session).toMatchObject({state: 'failed', failure: 'routeNotFound'});
    expect(driver.spokenTexts).toEqual(['Guidance has stopped. No walking route found.']);
  });

  test('a route that arrives after Stop is ignored', () => {
    const driver = new GuidanceDriver();
    driver.sample([0, 0]);
    driver.send({type: 'cancelled'});
    driver.send({type: 'routeReceived', route: STRAIGHT_ROUTE});
    expect(driver.session.state).toBe('cancelled');
  });
});

describe('prompts', () => {
  test('a walk is prompted at its start, its turn, 50 m out and on arrival', () => {
    const driver = new GuidanceDriver(CORNER_ROUTE);
    driver.walk([0, 100], [-150, 100]);
    expect(driver.spokenTexts).toEqual([
      'Walking to Old Fort, 250 metres. Head north on High Street.',
      'In 20 metres, turn left onto Rampart Street.',
      '50 metres to Old Fort.',
      'You’ve arrived at Old Fort.',
    ]);
  });

  test('distances are spoken in the user’s units', () => {
    const driver = new GuidanceDriver(CORNER_ROUTE, {units: 'imperial'});
    driver.walk([0, 90]);
    expect(driver.spokenTexts[1]).toBe('In 100 feet, turn left onto Rampart Street.');
  });

  test('a bend without a maneuver has no prompt', () => {
    const driver = new GuidanceDriver(buildRoute([0, 0], [0, 100], [200, 100]));
    driver.walk([0, 100], [50, 100]);
    expect(driver.spokenTexts).toHaveLength(1);
  });

  test('a turn just after another is prompted as following it', () => {
    const driver = new GuidanceDriver(
      buildRoute([0, 0], [0, 100, 'right'], [10, 100, 'left'], [10, 300]),
    );
    driver.walk([0, 95]);
    expect(driver.spokenTexts.slice(1)).toEqual(['In 20 metres, turn right.', 'Then turn left.']);
  });

  test('a prompt waits for the one before it', () => {
    const driver = new GuidanceDriver(CORNER_ROUTE, {isVoiceBusy: true});
    driver.walk([0, 90]);
    expect(driver.spokenTexts).toHaveLength(1);
    driver.send({type: 'announcementEnded'});
    expect(driver.spokenTexts[1]).toContain('turn left');
  });

  test('the queued prompt of a missed turn is never spoken', () => {
    const driver = new GuidanceDriver(CORNER_ROUTE, {isVoiceBusy: true});
    driver.walk([0, 110]);
    driver.send({type: 'announcementEnded'});
    expect(driver.spokenTexts).toHaveLength(1);
  });

  test('a reroute discards the queued prompts', () => {
    const driver = new GuidanceDriver(CORNER_ROUTE, {isVoiceBusy: true});
    driver.walk([0, 80], [40, 80]);
    driver.send({type: 'announcementEnded'});
    driver.send({type: 'routeReceived', route: buildRoute([40, 80], [40, 300])});
    expect(driver.spokenTexts.slice(1)).toEqual([
      'You’ve left the route.',
      'New route. Head north.',
    ]);
  });
});

describe('progress', () => {
  const hairpin = buildRoute([0, 0], [0, 100, 'uTurn'], [8, 100], [8, -100]);

  test('a position nearer the other leg of a hairpin stays on its own leg', () => {
    const driver = new GuidanceDriver(hairpin);
    driver.walk([0, 40], [6, 50]);
    expect(driver.session.progress.alongM).toBeCloseTo(50, 0);
  });

  test('walking back along the route adds to the remaining distance', () => {
    const driver = new GuidanceDriver(STRAIGHT_ROUTE);
    driver.walk([0, 100], [0, 40]);
    expect(getRemainingM(driver.session.progress)).toBeGreaterThan(135);
  });

  test('a shortcut to a later part of the route continues from there', () => {
    const driver = new GuidanceDriver(CORNER_ROUTE);
    driver.walk([0, 60], [-40, 100]);
    expect(getRemainingM(driver.session.progress)).toBeCloseTo(110, 0);
  });
});

describe('arrival', () => {
  test.each([
    [16, 'active'],
    [14, 'arrived'],
  ])('at %d m from the destination the state is %s', (distanceM, expectedState) => {
    const driver = new GuidanceDriver(STRAIGHT_ROUTE);
    driver.walk([0, 200 - distanceM]);
    expect(driver.session.state).toBe(expectedState);
  });

  test('a user who starts at the destination arrives at once', () => {
    expect(new GuidanceDriver(buildRoute([0, 0], [0, 5])).session.state).toBe('arrived');
  });

  test('one sample that jumps onto the destination is no arrival', () => {
    const driver = new GuidanceDriver(STRAIGHT_ROUTE);
    driver.walk([0, 160]);
    driver.sample([0, 200]);
    expect(driver.session.state).toBe('active');
  });

  test('a position that is 100 m uncertain is no arrival', () => {
    const driver = new GuidanceDriver(STRAIGHT_ROUTE);
    driver.sample([0, 200], {count: 60, accuracyM: 100});
    expect(driver.session.state).toBe('active');
  });

  test('the far side of the destination’s grounds is no arrival', () => {
    const route = buildRoute([0, 0], [0, 48], [55, 48], [55, 152], [0, 152]);
    const polygon = buildRectangle({westM: -50, southM: 50, eastM: 50, northM: 150});
    const driver = new GuidanceDriver(route, {polygon});
    driver.walk([0, 48]);
    expect(driver.session.state).toBe('active');
  });

  const routeAroundFence = buildRoute([0, 0], [0, 200], [12, 200], [12, 100]);

  test('passing the destination behind a fence is no arrival', () => {
    const driver = new GuidanceDriver(routeAroundFence);
    driver.walk([0, 130]);
    expect(driver.session.state).toBe('active');
  });

  test('stepping from the route over to the destination is an arrival', () => {
    const driver = new GuidanceDriver(routeAroundFence);
    driver.walk([0, 100], [12, 100]);
    expect(driver.session.state).toBe('arrived');
  });
});

describe('leaving the route', () => {
  test.each([
    [24, 3, 0],
    [26, 2, 0],
    [26, 3, 1],
  ])('%d m off for %d samples makes %d reroutes', (offsetM, count, expectedCount) => {
    const driver = new GuidanceDriver(STRAIGHT_ROUTE);
    driver.sample([offsetM, 50], {count});
    expect(driver.routeRequestTimes.slice(1)).toHaveLength(expectedCount);
  });

  test('a sample on the route restarts the count', () => {
    const driver = new GuidanceDriver(STRAIGHT_ROUTE);
    driver.sample([30, 0], {count: 2});
    driver.sample([0, 0]);
    driver.sample([30, 0], {count: 2});
    expect(driver.session.routeRequest).toBeNull();
  });

  test('samples less accurate than 25 m do not count', () => {
    const driver = new GuidanceDriver(STRAIGHT_ROUTE);
    driver.sample([60, 50], {count: 10, accuracyM: 26});
    expect(driver.session.routeRequest).toBeNull();
  });

  test('reroutes are 15 s apart', () => {
    const driver = new GuidanceDriver(STRAIGHT_ROUTE);
    driver.sample([60, 50], {count: 3});
    driver.send({type: 'routeReceived', route: STRAIGHT_ROUTE});
    driver.sample([60, 50], {count: 20});
    const [, firstAt, secondAt] = driver.routeRequestTimes;
    expect(secondAt - firstAt).toBe(15_000);
  });

  test('a failed reroute fails the session', () => {
    const driver = new GuidanceDriver(STRAIGHT_ROUTE);
    driver.sample([60, 50], {count: 3});
    driver.send({type: 'failed', failure: 'serverUnreachable'});
    expect(driver.session.state).toBe('failed');
  });
});

describe('unmapped ground', () => {
  const startOffPath = buildRouteWith({from: [0, 0], streetName: 'Quay Road'}, [40, 0], [40, 300]);
  const endOffPath = buildRouteWith({to: [70, 100]}, [0, 0], [0, 100]);

  test('a start 40 m from any path is announced once, however the user reaches the path', () => {
    const driver = new GuidanceDriver(startOffPath);
    driver.sample([0, 0], {count: 60});
    driver.walk([0, 40], [40, 60], [40, 100]);
    expect(driver.spokenTexts).toEqual([
      'Walking to Old Fort, 340 metres. Head east to reach Quay Road.',
    ]);
  });

  test('walking away from the path reroutes', () => {
    const driver = new GuidanceDriver(startOffPath);
    driver.walk([-40, 0]);
    expect(driver.session.routeRequest).not.toBeNull();
  });

  test('the end of the mapped path is announced', () => {
    const driver = new GuidanceDriver(endOffPath);
    driver.walk([0, 100]);
    expect(driver.spokenTexts[1]).toBe(
      'In 20 metres, the mapped path ends. Old Fort lies beyond it.',
    );
  });

  test('at the end of the mapped path the instruction is to leave it', () => {
    const driver = new GuidanceDriver(endOffPath);
    driver.walk([0, 100]);
    expect(getInstruction(driver.session.progress).type).toBe('offPath');
  });

  test('a detour beyond the mapped path arrives without a reroute', () => {
    const driver = new GuidanceDriver(endOffPath);
    driver.walk([0, 100], [35, 145], [70, 100]);
    expect(driver.session.state).toBe('arrived');
    expect(driver.routeRequestTimes).toHaveLength(1);
  });
});

describe('losing the position', () => {
  test.each([
    [29, 'active'],
    [30, 'failed'],
  ])('after %d s without a sample the state is %s', (seconds, expectedState) => {
    const driver = new GuidanceDriver(STRAIGHT_ROUTE);
    driver.wait(seconds);
    expect(driver.session.state).toBe(expectedState);
  });

  test('30 s without a first sample fails the session', () => {
    const driver = new GuidanceDriver();
    driver.wait(30);
    expect(driver.session.failure).toBe('locationLost');
  });

  test('standing still for a minute is no loss', () => {
    const driver = new GuidanceDriver(STRAIGHT_ROUTE);
    driver.sample([0, 0], {count: 60});
    expect(driver.session.state).toBe('active');
  });
});

describe('noisy walks along generated routes', () => {
  /** A staircase of blocks from 8 to 128 m, with a turn at each corner. */
  function generateRoute(random) {
    const points = [[0, 0]];
    for (let index = 0; index < 6; index++) {
      const [eastM, northM] = points[index];
      const blockM = 8 + 120 * random();
      points.push(
        index % 2 === 0 ? [eastM, northM + blockM, 'right'] : [eastM + blockM, northM, 'left'],
      );
    }
    return buildRoute(...points.slice(0, -1), points.at(-1).slice(0, 2));
  }

  const random = createSeededRandom(1);
  const summary = summarizeWalks(
    Array.from({length: 40}, () => replayWalk(generateRoute(random), random)),
  );

  test('every walk arrives without a reroute', () => {
    expect(summary).toMatchObject({arrivedPercent: 100, reroutedPercent: 0});
  });

  test('every turn is announced once, before the turn', () => {
    expect(summary.turnCount).toBeGreaterThan(180);
    expect(summary.misannouncedTurnCount).toBe(0);
  });
});
