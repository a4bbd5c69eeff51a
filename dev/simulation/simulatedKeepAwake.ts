import type {KeepAwake} from '../../src/services/device/keepAwake';

export class SimulatedKeepAwake implements KeepAwake {
  readonly activeTags = new Set<string>();

  async activateKeepAwakeAsync(tag: string): Promise<void> {
    this.activeTags.add(tag);
  }

  async deactivateKeepAwake(tag: string): Promise<void> {
    this.activeTags.delete(tag);
  }
}
