import {screen} from '@testing-library/react-native';
import {computePlaceDistanceM} from '../../src/domain/geo/footprint';
import {computeDistanceM, toCoordinate} from '../../src/domain/geo/sphere';
import {getTrackCoordinate} from '../../src/domain/guidance/routeTrack';
import {startWalk, walkUntilRemaining} from './explorerActions';
import {renderApp} from './renderApp';

/** Defines acceptance check 9 for a pier over 100 m long, whose mapped far end is `farEnd`. */
export function definePierChecks({pierName, farEnd, ...appOptions}) {
  async function startWalkToPier() {
    const app = await renderApp({isExplorer: true, ...appOptions});
    await startWalk(pierName);
    return app;
  }

  async function fetchPier({services}) {
    const {value} = await services.api.fetchPlaces({center: farEnd, radiusM: 100}, 'en');
    return value.items.find(({name}) => name === pierName);
  }

  test(`check 9: the route to ${pierName} ends at its featurePoint, the far end`, async () => {
    const app = await startWalkToPier();

    const {featurePoint} = await fetchPier(app);
    expect(toCoordinate(app.routeWalker.track.route.route.at(-1))).toEqual(featurePoint);
    expect(computeDistanceM(featurePoint, farEnd)).toBeLessThan(2);
  });

  test(`check 9: the route runs along ${pierName}, not over the water`, async () => {
    const app = await startWalkToPier();

    const {track} = app.routeWalker;
    const position = getTrackCoordinate(track, track.lengthM - 100);
    expect(computePlaceDistanceM(position, await fetchPier(app))).toBeLessThan(2);
  });

  test(`check 9: arrival shows within 15 m of the end of ${pierName}, and not before`, async () => {
    const app = await startWalkToPier();

    await walkUntilRemaining(app, 17);
    expect(screen.queryByText('You’ve arrived')).not.toBeOnTheScreen();
    await walkUntilRemaining(app, 13);

    expect(await screen.findByText('You’ve arrived')).toBeOnTheScreen();
  });
}
