import type { Coordinates } from '../domain/catalog';
import type { ServiceContext } from './serviceContext';

export const LOCATION_TIMEOUT_MS = 10_000;

export type LocationResult =
  { status: 'located'; position: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

/** Asks for permission if necessary. A timeout or disabled location services give `unavailable`. */
export async function locateUser({ locationProvider }: ServiceContext): Promise<LocationResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await locationProvider.requestPermission())) return { status: 'denied' };
    const timeout = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    });
    const position = await Promise.race([locationProvider.getCurrentPosition(), timeout]);
    return position ? { status: 'located', position } : { status: 'unavailable' };
  } catch {
    return { status: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
