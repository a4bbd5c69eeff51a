import type {ApiResult} from '../api/api';
import type {Services} from '../services';
import type {CachedSources} from '../storage/sourceCache';

export async function fetchSources(
  {api, language}: Pick<Services, 'api' | 'language'>,
  placeId: string,
): Promise<ApiResult<CachedSources>> {
  const result = await api.fetchSources(placeId, language);
  if (result.kind !== 'ok') {
    return result;
  }
  const {sources, hasPendingSources} = result.value;
  return {
    kind: 'ok',
    value: {sources, language, fetchedAt: Date.now(), isPartial: hasPendingSources},
  };
}
