import type {Coordinate} from '../../models/geo';
import type {Building, Place} from '../../models/place';
import type {Services} from '../services';
import type {CacheDatabase} from '../storage/CacheDatabase';
import type {Unsubscribe} from '../unsubscribe';
import {BUILDING_LAYER, PLACE_LAYER} from './areaLayers';
import {AreaLoader} from './AreaLoader';

/** The places and buildings around one centre: the user's position, or the middle of a map. */
export class SurroundingsLoader {
  readonly places: AreaLoader<Place>;
  readonly buildings: AreaLoader<Building>;

  constructor(
    private readonly services: Pick<Services, 'api' | 'language' | 'network'>,
    cache: CacheDatabase,
  ) {
    this.places = new AreaLoader(PLACE_LAYER, services, cache);
    this.buildings = new AreaLoader(BUILDING_LAYER, services, cache);
  }

  /** Reloads whenever the network returns. The returned function also resets the loader. */
  start(): Unsubscribe {
    let wasConnected = true;
    const stopWatchingNetwork = this.services.network.watchConnectivity(isConnected => {
      if (isConnected && !wasConnected) {
        this.reload();
      }
      wasConnected = isConnected;
    });
    return () => {
      stopWatchingNetwork();
      this.reset();
    };
  }

  setCenter({lat, lon}: Coordinate): void {
    this.places.setCenter({lat, lon});
    this.buildings.setCenter({lat, lon});
  }

  reload(): void {
    this.places.reload();
    this.buildings.reload();
  }

  reset(): void {
    this.places.reset();
    this.buildings.reset();
  }
}
