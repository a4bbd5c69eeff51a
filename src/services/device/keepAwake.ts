/** The part of expo-keep-awake that the app uses. The screen stays on while any tag is active. */
export interface KeepAwake {
  activateKeepAwakeAsync(tag: string): Promise<void>;
  deactivateKeepAwake(tag: string): Promise<void>;
}
