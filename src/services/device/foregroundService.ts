import type BackgroundActions from 'react-native-background-actions';
import {i18n} from '../../assets/strings/i18n';
import {palette} from '../../assets/theme/tokens';

/** The drawable of Android's status bar. */
export const NOTIFICATION_ICON = 'ic_notification';
/** A service whose task has not run by then may be slow or silently refused; either is stopped. */
export const SERVICE_START_TIMEOUT_MS = 5000;

export type ServiceType = 'location' | 'mediaPlayback';
export type BackgroundActionsLibrary = Pick<typeof BackgroundActions, 'start' | 'stop'>;

export interface ForegroundService {
  /** Runs the service with at least `types`, or stops it for none. Calls must not overlap. */
  requireTypes(types: ServiceType[]): Promise<void>;
}

/** On Android this keeps timers, audio and location running; iOS relies on its background modes. */
export function createForegroundService(library: BackgroundActionsLibrary): ForegroundService {
  let runningTypes: ServiceType[] = [];

  /**
   * Resolves once the task runs, which is after `startForeground`. Android crashes an app that
   * stops its service before that.
   */
  function startService(types: ServiceType[]): Promise<boolean> {
    return new Promise(resolve => {
      const startTimer = setTimeout(() => settle(true), SERVICE_START_TIMEOUT_MS);

      function settle(needsStop: boolean): void {
        clearTimeout(startTimer);
        resolve(needsStop);
      }

      /** The library stops the service when its task settles, so this one never does. */
      function runTask(): Promise<void> {
        settle(true);
        return new Promise(() => {});
      }

      library
        .start(runTask, {
          taskName: 'BackgroundSession',
          taskTitle: i18n.t('common.backgroundService.title'),
          taskDesc: i18n.t('common.backgroundService.description'),
          taskIcon: {name: NOTIFICATION_ICON, type: 'drawable'},
          color: palette.teal,
          foregroundServiceType: types,
        })
        .catch(() => settle(false));
    });
  }

  return {
    async requireTypes(types) {
      // A surplus type stays, since dropping it takes a restart, which fails in the background.
      if (types.length > 0 && types.every(type => runningTypes.includes(type))) {
        return;
      }
      if (runningTypes.length > 0) {
        runningTypes = [];
        await library.stop();
      }
      if (types.length > 0 && (await startService(types))) {
        runningTypes = types;
      }
    },
  };
}
