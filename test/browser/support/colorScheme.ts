/** Runs in the page before the app, and keeps its media query lists for `setColorScheme`. */
export function recordMediaQueries() {
  const {matchMedia} = window;
  window.mediaQueryLists = [];
  window.matchMedia = query => {
    const list = matchMedia(query);
    window.mediaQueryLists.push(list);
    return list;
  };
}

/** Dispatches the change itself, because a page that renders during the switch can miss it. */
export async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({colorScheme});
  await page.evaluate(() =>
    window.mediaQueryLists.forEach(list =>
      list.dispatchEvent(new MediaQueryListEvent('change', {matches: list.matches})),
    ),
  );
}
