const SERVER_URL_PATTERN =
  /^(https?:\/\/)?((?:[a-z\d.-]+|\[[a-f\d:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;

/** Returns the canonical form of a typed server address, or null. HTTPS is the default. */
export function normalizeServerUrl(address: string): string | null {
  const match = SERVER_URL_PATTERN.exec(address.normalize('NFKC').trim());
  if (!match) return null;
  const [, scheme = 'https://', host = '', path = ''] = match;
  return `${scheme}${host}`.toLowerCase() + path;
}
