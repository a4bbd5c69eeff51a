import type {CacheMetadata} from '../../models/area';
import {isArrayOf, isSourceRecord} from '../../models/guards';
import type {Introduction} from '../../models/introduction';
import type {SourceRecord} from '../../models/source';
import {type CacheDatabase, getRetentionCutoffMs} from './CacheDatabase';
import {parseStoredJson} from './parseStoredJson';

export interface CachedSources extends CacheMetadata {
  /** In priority order, and never empty. */
  sources: SourceRecord[];
}

interface SourcesRow {
  language: string;
  fetched_at: number;
  is_partial: number;
  records: string;
}

export async function readSources(
  cache: CacheDatabase,
  placeId: string,
): Promise<CachedSources | null> {
  const [row] = await cache.readRows<SourcesRow>(
    `SELECT language, fetched_at, is_partial, records FROM sources
     WHERE place_id = ? AND (is_download OR fetched_at >= ?)`,
    [placeId, getRetentionCutoffMs()],
  );
  const sources = row && parseStoredJson(row.records, value => isArrayOf(value, isSourceRecord));
  if (!sources?.length) {
    return null;
  }
  return {
    sources,
    language: row.language,
    fetchedAt: row.fetched_at,
    isPartial: Boolean(row.is_partial),
  };
}

/** A downloaded row stays a download when it is refreshed. */
export function writeSources(
  cache: CacheDatabase,
  placeId: string,
  {sources, language, fetchedAt, isPartial}: CachedSources,
  isDownload: boolean,
): Promise<boolean> {
  return cache.runStatement(
    `INSERT INTO sources (place_id, language, fetched_at, is_partial, is_download, records)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (place_id) DO UPDATE SET
       language = excluded.language,
       fetched_at = excluded.fetched_at,
       is_partial = excluded.is_partial,
       is_download = max(is_download, excluded.is_download),
       records = excluded.records`,
    [placeId, language, fetchedAt, Number(isPartial), Number(isDownload), JSON.stringify(sources)],
  );
}

/** Only the model's introductions are stored; an excerpt is recomputed. */
export async function readIntroduction(
  cache: CacheDatabase,
  {id, placeId}: SourceRecord,
): Promise<Introduction | null> {
  const [row] = await cache.readRows<{text: string; generated_at: number}>(
    'SELECT text, generated_at FROM introductions WHERE place_id = ? AND source_id = ?',
    [placeId, id],
  );
  if (!row) {
    return null;
  }
  const generatedAt = new Date(row.generated_at).toISOString();
  return {placeId, text: row.text, basedOn: [id], generatedAt, method: 'onDeviceModel'};
}

export function writeIntroduction(
  cache: CacheDatabase,
  {placeId, basedOn, generatedAt, text}: Introduction,
): Promise<boolean> {
  return cache.runStatement(
    'REPLACE INTO introductions (place_id, source_id, generated_at, text) VALUES (?, ?, ?, ?)',
    [placeId, basedOn[0], Date.parse(generatedAt), text],
  );
}
