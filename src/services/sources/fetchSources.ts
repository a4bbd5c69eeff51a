import type {ApiResult} from '../api/api';
import type {Services} from '../services';
import type {CacheDatabase} from '../storage/CacheDatabase';
import {type CachedSources, readSources} from '../storage/sourceCache';

/** While the server is still looking for a source that the cache holds, the cached ones stand. */
export async function fetchSources(
  {api, language}: Pick<Services, 'api' | 'language'>,
  cache: CacheDatabase,
  placeId: string,
): Promise<ApiResult<CachedSources>> {
  const result = await api.fetchSources(placeId, language);
  if (result.kind !== 'ok') {
    return result;
  }
  const {sources, hasPendingSources} = result.value;
  const cached = hasPendingSources ? await readSources(cache, placeId) : null;
  const keepsCached =
    cached && sources.every(({provider}) => provider !== cached.sources[0].provider);
  return {
    kind: 'ok',
    value: {
      sources: keepsCached ? cached.sources : sources,
      language,
      fetchedAt: Date.now(),
      isPartial: hasPendingSources,
    },
  };
}
