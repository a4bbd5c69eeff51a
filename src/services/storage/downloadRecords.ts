import type {Circle} from '../../models/geo';
import type {CacheDatabase} from './CacheDatabase';

/** Returns the circles whose places, buildings and stories have all been downloaded. */
export async function readDownloadedCircles(cache: CacheDatabase): Promise<Circle[]> {
  const rows = await cache.readRows<{lat: number; lon: number; radius_m: number}>(
    'SELECT lat, lon, radius_m FROM downloads',
    [],
  );
  return rows.map(({lat, lon, radius_m: radiusM}) => ({center: {lat, lon}, radiusM}));
}

export function writeDownloadedCircle(
  cache: CacheDatabase,
  {center, radiusM}: Circle,
): Promise<boolean> {
  return cache.runStatement('INSERT INTO downloads (lat, lon, radius_m) VALUES (?, ?, ?)', [
    center.lat,
    center.lon,
    radiusM,
  ]);
}
