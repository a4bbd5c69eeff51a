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

export function updateDevice(page, changes) {
  return page.evaluate(state => window.simulation.device.updateState(state), changes);
}
