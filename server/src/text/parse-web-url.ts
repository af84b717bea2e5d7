/** A colon followed by a digit starts a port, as in `example.com:8443`. */
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;

/** Parses an http or https link as people type it: a missing scheme means https. */
export function parseWebUrl(text: string): URL | null {
  const url = URL.parse(SCHEME_PATTERN.test(text) ? text : `https://${text}`);
  if (!url || /\s/.test(text)) return null;
  const isWebScheme = url.protocol === 'https:' || url.protocol === 'http:';
  const hasCredentials = url.username !== '' || url.password !== '';
  return isWebScheme && !hasCredentials && url.hostname.includes('.') ? url : null;
}
