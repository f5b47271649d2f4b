const LOOPBACK = /^(127(\.\d+){3}|\[::1\]|(.+\.)?localhost)$/;

/** An absolute http(s) link, or null for anything else. */
export function parseWebLink(link: string, base?: URL): URL | null {
  try {
    const url = new URL(link, base?.href);
    return /^https?:$/.test(url.protocol) ? url : null;
  } catch {
    return null;
  }
}

/**
 * Phones refuse plain http, and shops serve the same page over https. A link
 * with its own port, or to this device, has no such twin.
 */
export function toSecureLink(url: URL): string {
  const hasTwin = !url.port && !LOOPBACK.test(url.hostname);
  return hasTwin ? url.href.replace(/^http:/, 'https:') : url.href;
}
