import {snapCircle} from '../../src/domain/geo/circle';
import {computeDistanceM, toCoordinate} from '../../src/domain/geo/sphere';

/** An in-memory `Api` for places, buildings and sources, for tests that control time. */
export class FakeApi {
  places = [];
  buildings = [];
  sources = [];
  hasPendingTiles = false;
  hasPendingSources = false;
  /** When set, the result of every call. */
  failure = null;
  delayMs = 0;
  calls = [];

  getCalls(name) {
    return this.calls.filter(call => call.name === name);
  }

  async respond(call, buildValue) {
    this.calls.push(call);
    if (this.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, this.delayMs));
    }
    return this.failure ?? {kind: 'ok', value: JSON.parse(JSON.stringify(buildValue()))};
  }

  respondWithArea(name, exactCircle, getCoordinate) {
    const circle = snapCircle(exactCircle);
    return this.respond({name, ...exactCircle}, () => ({
      circle,
      items: this[name].filter(
        item => computeDistanceM(circle.center, getCoordinate(item)) <= circle.radiusM,
      ),
      hasPendingTiles: this.hasPendingTiles,
    }));
  }

  fetchPlaces(circle) {
    return this.respondWithArea('places', circle, place => place);
  }

  fetchBuildings(circle) {
    return this.respondWithArea('buildings', circle, ({polygon}) => toCoordinate(polygon[0]));
  }

  fetchSources(placeId) {
    return this.respond({name: 'sources', placeId}, () => ({
      sources: this.sources.filter(source => source.placeId === placeId),
      hasPendingSources: this.hasPendingSources,
    }));
  }
}
