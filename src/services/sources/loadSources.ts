import {needsRefresh} from '../../domain/area/selectAreas';
import {cleanText} from '../../domain/text/cleanText';
import type {Place} from '../../models/place';
import type {BestSource} from '../../models/source';
import type {Services} from '../services';
import type {CacheDatabase} from '../storage/CacheDatabase';
import {type CachedSources, readSources, writeSources} from '../storage/sourceCache';
import {fetchSources} from './fetchSources';

export function getSummarySource({id, name, summary, sourceIds, fetchedAt}: Place): BestSource {
  const text = cleanText(summary.text);
  return {
    source: {...summary, id: sourceIds[0] ?? id, placeId: id, title: name, text, fetchedAt},
    completeness: 'summary',
  };
}

function getBestSource({sources: [source], isPartial}: CachedSources): BestSource {
  return {
    source: {...source, text: cleanText(source.text)},
    completeness: isPartial ? 'partial' : 'complete',
  };
}

/** The summary shows when the server has found a better source since `sources` were cached. */
function isOutranked({sources}: CachedSources, {summary}: Place): boolean {
  return (
    summary.provider !== 'mapProvider' &&
    sources.every(({provider}) => provider !== summary.provider)
  );
}

/** Returns the best source without a request, and whether the server has nothing to add. */
export async function readStoredSource(
  cache: CacheDatabase,
  language: string,
  place: Place,
): Promise<BestSource & {isCurrent: boolean}> {
  const cached = await readSources(cache, place.id);
  if (!cached || isOutranked(cached, place)) {
    return {...getSummarySource(place), isCurrent: false};
  }
  return {...getBestSource(cached), isCurrent: !needsRefresh(cached, language, Date.now())};
}

/** Resolves to null when the server cannot be reached. */
export async function refreshSource(
  services: Pick<Services, 'api' | 'language'>,
  cache: CacheDatabase,
  place: Place,
): Promise<BestSource | null> {
  const result = await fetchSources(services, cache, place.id);
  if (result.kind !== 'ok') {
    return null;
  }
  await writeSources(cache, place.id, result.value, false);
  return getBestSource(result.value);
}
