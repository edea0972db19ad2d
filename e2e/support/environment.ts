import which from 'which';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 3100);
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const PREVIEW_PORT = 8090;
/** Set `PREVIEW_URL` to test a running preview instead of the export. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    which.sync('chromium', { nothrow: true }) ??
    which.sync('chromium-browser', { nothrow: true });
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}
