import {parseHttpsHost} from '../../domain/text/httpsUrl';
import type {SourceRecord} from '../../models/source';
import {i18n} from './i18n';

/** A provider that a later server introduces is named by its host. */
export function formatSourceName({provider, url}: Pick<SourceRecord, 'provider' | 'url'>): string {
  return i18n.t(`common.provider.${provider}`, {defaultValue: parseHttpsHost(url) ?? provider});
}
