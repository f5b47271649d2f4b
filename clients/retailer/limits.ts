/** For connecting, redirects, download and reading together. */
export const LOOKUP_TIMEOUT_MS = 10_000;

export const MAX_PAGE_BYTES = 10 * 1024 * 1024;
