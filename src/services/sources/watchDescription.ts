import {createIntroduction, extractExcerpt} from '../../domain/introduction/excerpt';
import type {Introduction} from '../../models/introduction';
import type {Place} from '../../models/place';
import type {BestSource} from '../../models/source';
import type {Services} from '../services';
import type {CacheDatabase} from '../storage/CacheDatabase';
import type {Unsubscribe} from '../unsubscribe';
import {getSummarySource, readStoredSource, refreshSource} from './loadSources';
import {generateModelIntroduction, readModelIntroduction} from './modelIntroduction';

/** A later reply would replace text that the user is reading. It is cached for the next time. */
export const MODEL_TIMEOUT_MS = 8000;
/** The waits between requests while the server reports `hasPendingSources`. */
const PENDING_RETRY_DELAYS_MS = [2000, 4000, 8000, 16_000];

export interface PlaceDescription extends BestSource {
  introduction: Introduction;
  /** The server is still looking for a better source. */
  isPending: boolean;
}

interface DescriptionContext {
  services: Pick<Services, 'api' | 'introModel' | 'language'>;
  cache: CacheDatabase;
  isModelAllowed: boolean;
}

function describeWithExcerpt({source, completeness}: BestSource): PlaceDescription {
  const introduction = createIntroduction(source, extractExcerpt(source), 'excerpt');
  return {source, completeness, introduction, isPending: false};
}

/** Needs no storage and no network, so it is what the first frame shows. */
export function describeFromSummary(place: Place): PlaceDescription {
  return describeWithExcerpt(getSummarySource(place));
}

/** Reports each better description: from the cache, from the server, and then from the model. */
export function watchDescription(
  {services, cache, isModelAllowed}: DescriptionContext,
  place: Place,
  onChange: (description: PlaceDescription) => void,
): Unsubscribe {
  let description = describeFromSummary(place);
  let isCancelled = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function publishDescription(changes: Partial<PlaceDescription>): void {
    description = {...description, ...changes};
    if (!isCancelled) {
      onChange(description);
    }
  }

  async function publishSource(bestSource: BestSource, isPending: boolean): Promise<void> {
    const introduction = isModelAllowed && (await readModelIntroduction(cache, bestSource.source));
    publishDescription({
      ...describeWithExcerpt(bestSource),
      ...(introduction && {introduction}),
      isPending,
    });
  }

  async function runModel(): Promise<void> {
    if (isCancelled || !isModelAllowed || description.introduction.method === 'onDeviceModel') {
      return;
    }
    const deadline = Date.now() + MODEL_TIMEOUT_MS;
    const {introModel} = services;
    const introduction = await generateModelIntroduction(introModel, cache, description.source);
    if (introduction && Date.now() <= deadline) {
      publishDescription({introduction});
    }
  }

  async function requestSource([delayMs, ...laterDelaysMs]: number[]): Promise<void> {
    const refreshed = await refreshSource(services, cache, place);
    const isPending = refreshed?.completeness === 'partial' && delayMs !== undefined;
    await publishSource(refreshed ?? description, isPending);
    if (!isPending) {
      await runModel();
    } else if (!isCancelled) {
      retryTimer = setTimeout(() => requestSource(laterDelaysMs), delayMs);
    }
  }

  readStoredSource(cache, services.language, place).then(async stored => {
    await publishSource(stored, false);
    await (stored.isCurrent ? runModel() : requestSource(PENDING_RETRY_DELAYS_MS));
  });

  return () => {
    isCancelled = true;
    clearTimeout(retryTimer);
  };
}
