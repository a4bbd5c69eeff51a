import {i18n} from './i18n';

/** Uses decimal units, as both platforms' storage settings do. */
export function formatByteSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000
    ? i18n.t('settings.cache.kilobytes', {value: kilobytes})
    : i18n.t('settings.cache.megabytes', {value: (kilobytes / 1000).toFixed(1)});
}
