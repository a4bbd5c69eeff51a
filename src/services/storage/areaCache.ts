import {containsCircle} from '../../domain/geo/circle';
import type {Area, AreaHeader, AreaKind} from '../../models/area';
import {isArrayOf} from '../../models/guards';
import {type CacheDatabase, getRetentionCutoffMs} from './CacheDatabase';
import {parseStoredJson} from './parseStoredJson';

interface AreaRow {
  id: string;
  lat: number;
  lon: number;
  radius_m: number;
  language: string;
  fetched_at: number;
  is_partial: number;
  is_download: number;
}

/** Returns the areas that have not expired, newest first and without their items. */
export async function readAreaHeaders(cache: CacheDatabase, kind: AreaKind): Promise<AreaHeader[]> {
  const rows = await cache.readRows<AreaRow>(
    `SELECT id, lat, lon, radius_m, language, fetched_at, is_partial, is_download FROM areas
     WHERE kind = ? AND (is_download OR fetched_at >= ?) ORDER BY rowid DESC`,
    [kind, getRetentionCutoffMs()],
  );
  return rows.map(row => ({
    id: row.id,
    circle: {center: {lat: row.lat, lon: row.lon}, radiusM: row.radius_m},
    language: row.language,
    fetchedAt: row.fetched_at,
    isPartial: Boolean(row.is_partial),
    isDownload: Boolean(row.is_download),
  }));
}

/** Deletes an area whose items are damaged, and resolves to null for it. */
export async function readArea<Item>(
  cache: CacheDatabase,
  header: AreaHeader,
  isItem: (value: unknown) => value is Item,
): Promise<Area<Item> | null> {
  const [row] = await cache.readRows<{items: string}>('SELECT items FROM areas WHERE id = ?', [
    header.id,
  ]);
  const items = row && parseStoredJson(row.items, value => isArrayOf(value, isItem));
  if (row && !items) {
    await cache.runStatement('DELETE FROM areas WHERE id = ?', [header.id]);
  }
  return items ? {...header, items} : null;
}

/** A partial response never supersedes a complete one. */
export function supersedesArea(area: AreaHeader, olderArea: AreaHeader): boolean {
  return containsCircle(area.circle, olderArea.circle) && (olderArea.isPartial || !area.isPartial);
}

/** Stores `area`, then deletes what it supersedes. Only a download supersedes a download. */
export async function writeArea<Item>(
  cache: CacheDatabase,
  kind: AreaKind,
  area: Area<Item>,
): Promise<boolean> {
  const olderHeaders = await readAreaHeaders(cache, kind);
  const {center, radiusM} = area.circle;
  const isStored = await cache.runStatement(
    `INSERT INTO areas
       (id, kind, lat, lon, radius_m, language, fetched_at, is_partial, is_download, items)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      area.id,
      kind,
      center.lat,
      center.lon,
      radiusM,
      area.language,
      area.fetchedAt,
      Number(area.isPartial),
      Number(area.isDownload),
      JSON.stringify(area.items),
    ],
  );
  if (isStored) {
    const supersededHeaders = olderHeaders.filter(header => supersedesArea(area, header));
    await cache.runStatement(
      'DELETE FROM areas WHERE id IN (SELECT value FROM json_each(?)) AND is_download <= ?',
      [JSON.stringify(supersededHeaders.map(({id}) => id)), Number(area.isDownload)],
    );
  }
  await cache.deleteExpiredRows();
  return isStored;
}
