import {
  computeEdgeDistanceM,
  mergeAreas,
  needsRefresh,
  REFRESH_AGE_MS,
  selectAreas,
} from '../../domain/area/selectAreas';
import {containsCircle} from '../../domain/geo/circle';
import type {Area, AreaStatus} from '../../models/area';
import type {Circle, Coordinate} from '../../models/geo';
import type {ApiFailure} from '../api/api';
import type {Services} from '../services';
import {readArea, readAreaHeaders, supersedesArea, writeArea} from '../storage/areaCache';
import {type CacheDatabase, getRetentionCutoffMs} from '../storage/CacheDatabase';
import type {Unsubscribe} from '../unsubscribe';
import {type AreaLayer, fetchArea} from './areaLayers';

/** Until a load succeeds, the centre may move this far before another load replaces it. */
const LOAD_TOLERANCE_M = 300;
const FIRST_RETRY_DELAY_MS = 3000;
const MAX_RETRY_DELAY_MS = 60_000;
const UNCOVERED_RETRY_DELAY_MS = 600_000;

export interface AreaSnapshot<Item> {
  status: AreaStatus;
  /** Frozen, which also stops Immer from traversing it. */
  items: readonly Item[];
}

interface Load {
  required: Circle;
  /** The centres for which this load's outcome stands. */
  scope: Circle;
  expiresAt: number;
  failureCount: number;
}

/** Keeps one layer loaded around a moving centre: the cache first, then the server. */
export class AreaLoader<Item extends {id: string}> {
  private snapshot: AreaSnapshot<Item> = {status: 'loading', items: []};
  /** The areas of `snapshot`. They also answer when the disk is full. */
  private areas: Area<Item>[] = [];
  private center: Coordinate | null = null;
  private currentLoad: Load | null = null;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly layer: AreaLayer<Item>,
    private readonly services: Pick<Services, 'api' | 'language'>,
    private readonly cache: CacheDatabase,
  ) {}

  getSnapshot = (): AreaSnapshot<Item> => this.snapshot;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Costs one distance computation while the loaded content still serves `center`. */
  setCenter(center: Coordinate): void {
    const load = this.currentLoad;
    this.center = center;
    if (!load || computeEdgeDistanceM(center, load.scope) > 0 || Date.now() > load.expiresAt) {
      this.reload();
    }
  }

  /** Starts again at once, and shows `loading` in place of a failure meanwhile. */
  reload(): void {
    this.startLoad(0, 'loading');
  }

  /** Cancels the load and drops the content, until the next `setCenter`. */
  reset(): void {
    clearTimeout(this.retryTimer);
    this.center = null;
    this.currentLoad = null;
    this.areas = [];
    this.setSnapshot({status: 'loading', items: []});
  }

  private startLoad(failureCount: number, fallbackStatus: AreaStatus): void {
    clearTimeout(this.retryTimer);
    if (this.center) {
      this.currentLoad = {
        required: {center: this.center, radiusM: this.layer.requiredRadiusM},
        scope: {center: this.center, radiusM: LOAD_TOLERANCE_M},
        expiresAt: Date.now() + REFRESH_AGE_MS,
        failureCount,
      };
      this.runLoad(this.currentLoad, fallbackStatus);
    }
  }

  private async runLoad(load: Load, fallbackStatus: AreaStatus): Promise<void> {
    const cachedAreas = await this.readAreas(load.required);
    if (load !== this.currentLoad) {
      return;
    }
    this.publishAreas(load, cachedAreas, fallbackStatus);

    for (const circle of this.planQueries(load.required)) {
      const result = await fetchArea(this.layer, this.services, circle);
      if (result.kind === 'ok') {
        // In a vehicle, the response may arrive only after a later load has replaced this one.
        writeArea(this.cache, this.layer.kind, result.value);
      }
      if (load !== this.currentLoad) {
        return;
      }
      if (result.kind !== 'ok') {
        this.handleFailure(load, result);
        return;
      }
      this.addArea(load, result.value);
    }

    const coveringArea = this.findCurrentArea(load.required);
    if (coveringArea) {
      const {center, radiusM} = coveringArea.circle;
      load.scope = {center, radiusM: radiusM - this.layer.requiredRadiusM};
    } else {
      this.scheduleRetry(load);
    }
  }

  private async readAreas(required: Circle): Promise<Area<Item>[]> {
    const storedHeaders = await readAreaHeaders(this.cache, this.layer.kind);
    const loadedAreas = new Map(this.areas.map(area => [area.id, area]));
    const recentAreas = this.areas.filter(area => area.fetchedAt >= getRetentionCutoffMs());
    const headers = [
      ...recentAreas,
      ...storedHeaders.filter(header => !recentAreas.some(({id}) => id === header.id)),
    ];
    const areas = await Promise.all(
      selectAreas(headers, required).map(
        header => loadedAreas.get(header.id) ?? readArea(this.cache, header, this.layer.isItem),
      ),
    );
    return areas.filter(area => area !== null);
  }

  private findCurrentArea(required: Circle): Area<Item> | undefined {
    return this.areas.find(
      area =>
        containsCircle(area.circle, required) &&
        !needsRefresh(area, this.services.language, Date.now()),
    );
  }

  private planQueries(required: Circle): Circle[] {
    if (this.findCurrentArea(required)) {
      return [];
    }
    const {nearRadiusM, fullRadiusM} = this.layer;
    const fullCircle = {center: required.center, radiusM: fullRadiusM};
    const nearCircle = nearRadiusM && {center: required.center, radiusM: nearRadiusM};
    return nearCircle && !this.areas.some(area => containsCircle(area.circle, nearCircle))
      ? [nearCircle, fullCircle]
      : [fullCircle];
  }

  private addArea(load: Load, area: Area<Item>): void {
    const olderAreas = this.areas.filter(olderArea => !supersedesArea(area, olderArea));
    this.publishAreas(load, [area, ...olderAreas], 'areaLoading');
  }

  private handleFailure(load: Load, failure: ApiFailure): void {
    switch (failure.kind) {
      case 'areaLoading':
        this.publishAreas(load, this.areas, 'areaLoading');
        return this.scheduleRetry(load, failure.retryAfterMs);
      case 'areaNotCovered':
        this.publishAreas(load, this.areas, 'areaNotCovered');
        return this.scheduleRetry(load, UNCOVERED_RETRY_DELAY_MS);
      default:
        this.publishAreas(load, this.areas, 'offline');
        return this.scheduleRetry(load);
    }
  }

  private scheduleRetry({failureCount}: Load, delayMs?: number): void {
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    const nextFailureCount = delayMs === undefined ? failureCount + 1 : 0;
    this.retryTimer = setTimeout(
      () => this.startLoad(nextFailureCount, this.snapshot.status),
      delayMs ?? backoffMs,
    );
  }

  /** `fallbackStatus` applies when no area answers for the centre. */
  private publishAreas(load: Load, areas: Area<Item>[], fallbackStatus: AreaStatus): void {
    const isUnchanged =
      areas.length === this.areas.length && areas.every(area => this.areas.includes(area));
    const hasAnswer = areas.some(
      ({circle, isPartial, items}) =>
        computeEdgeDistanceM(load.required.center, circle) <= 0 && (!isPartial || items.length > 0),
    );
    this.areas = areas;
    this.setSnapshot({
      status: hasAnswer ? 'ready' : fallbackStatus,
      items: isUnchanged
        ? this.snapshot.items
        : Object.freeze(mergeAreas(areas, this.snapshot.items, this.layer.isEqual)),
    });
  }

  private setSnapshot(snapshot: AreaSnapshot<Item>): void {
    if (snapshot.status !== this.snapshot.status || snapshot.items !== this.snapshot.items) {
      this.snapshot = snapshot;
      this.listeners.forEach(listener => listener());
    }
  }
}
