import {screen} from '@testing-library/react-native';
import {computeDistanceM, toCoordinate} from '../../src/domain/geo/sphere';
import {startWalk, walkUntilRemaining} from './explorerActions';
import {renderApp} from './renderApp';

/** Defines acceptance check 9 for the pier named `pierName`, whose mapped far end is `farEnd`. */
export function definePierChecks({pierName, farEnd, ...appOptions}) {
  async function startWalkToPier() {
    const app = await renderApp({isExplorer: true, ...appOptions});
    await startWalk(pierName);
    return app;
  }

  test(`check 9: the route to ${pierName} ends at its featurePoint, the far end`, async () => {
    const {routeWalker, services} = await startWalkToPier();

    const {value} = await services.api.fetchPlaces({center: farEnd, radiusM: 100}, 'en');
    const {featurePoint} = value.items.find(({name}) => name === pierName);
    expect(toCoordinate(routeWalker.track.route.route.at(-1))).toEqual(featurePoint);
    expect(computeDistanceM(featurePoint, farEnd)).toBeLessThan(2);
  });

  test(`check 9: arrival shows within 15 m of the end of ${pierName}, and not before`, async () => {
    const app = await startWalkToPier();

    await walkUntilRemaining(app, 17);
    expect(screen.queryByText('You’ve arrived')).not.toBeOnTheScreen();
    await walkUntilRemaining(app, 13);

    expect(await screen.findByText('You’ve arrived')).toBeOnTheScreen();
  });
}
