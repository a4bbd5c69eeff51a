const HTTPS_URL = /^https:\/\/([a-z\d.-]+)(?::\d+)?(?:[/?#]|$)/i;

/** Returns null unless `url` is an HTTPS URL with a plain host and no user information. */
export function parseHttpsHost(url: string): string | null {
  return HTTPS_URL.exec(url)?.[1].toLowerCase() ?? null;
}

export function isHttpsUrl(url: string): boolean {
  return parseHttpsHost(url) !== null;
}
