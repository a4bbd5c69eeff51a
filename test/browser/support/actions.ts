/** Screens below the top one stay in the document, so only visible matches count. */
export function findText(page, text) {
  return page.getByText(text).filter({visible: true}).first();
}

export function findButton(page, name) {
  return page.getByRole('button', {name}).filter({visible: true}).last();
}

export function waitForText(page, text) {
  return findText(page, text).waitFor();
}

export function pressButton(page, name) {
  return findButton(page, name).click();
}

export function waitForLabels(page) {
  return page.getByTestId('label').first().waitFor({state: 'attached'});
}

export function updateDevice(page, changes) {
  return page.evaluate(state => window.simulation.device.updateState(state), changes);
}

/** Opens the Place sheet of the first place whose name starts with `name`. */
export async function openFromNearby(page, name) {
  await pressButton(page, /^Nearby$/);
  await pressButton(page, 'Search by name');
  await page.getByRole('textbox').fill(name);
  await pressButton(page, new RegExp(`^${name}`));
  await waitForText(page, 'Source: ');
}

/** Walks `distanceM` of the current route, by default all of it. */
export function walkRoute(page, distanceM = Infinity) {
  return page.evaluate(totalM => {
    const {routeWalker} = window.simulation;
    const endM = routeWalker.alongM + Math.min(totalM, routeWalker.getRemainingM());
    while (routeWalker.alongM < endM) {
      routeWalker.advance(Math.min(5, endM - routeWalker.alongM));
    }
  }, distanceM);
}
