/** The preview's URL parameters. */
export interface PreviewOptions {
  /** Skips onboarding and fills an empty log with this many generated bowls. */
  records: string;
  /** The timeline server's address, or `fake` for the in-memory fake. */
  api: string;
  /** With `api=fake`, fills the timeline. */
  posts: 'sample';
  /** With `api=fake`, omits the bar of development controls. */
  controls: 'none';
  database: 'unavailable' | 'loading' | 'read-error' | 'write-error';
  camera: 'denied';
  library: 'denied';
  /** The EXIF time of every library photo, `YYYY:MM:DD HH:mm:ss`. A browser's picker reads none. */
  captureTime: string;
  /** Behaves like a build without a Google Maps key. */
  map: 'none';
}

/** Reads the current URL on every call, so `history.replaceState` can start or end a fault. */
export function getPreviewOption<Name extends keyof PreviewOptions>(
  name: Name,
): PreviewOptions[Name] | null {
  return new URLSearchParams(location.search).get(name) as PreviewOptions[Name] | null;
}

export function removePreviewOption(name: keyof PreviewOptions): void {
  const url = new URL(location.href);
  url.searchParams.delete(name);
  history.replaceState(null, '', url);
}
