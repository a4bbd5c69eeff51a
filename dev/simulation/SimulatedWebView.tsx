import Globe from 'lucide-react-native/icons/globe';
import {type ComponentType, type ReactElement, useEffect, useEffectEvent} from 'react';
import {EmptyState} from '../../src/components/common/EmptyState';
import type {WebViewProps} from '../../src/services/device/webView';
import type {SimulatedDevice} from './SimulatedDevice';

/** Shows the address instead of requesting it, and fails while the device is offline. */
export function createSimulatedWebView(device: SimulatedDevice): ComponentType<WebViewProps> {
  return function SimulatedWebView({url, onLoad, onError}: WebViewProps): ReactElement {
    const finishLoading = useEffectEvent(() => (device.getState().isOnline ? onLoad() : onError()));
    useEffect(() => {
      finishLoading();
    }, [url]);
    return <EmptyState icon={Globe} title="Web page" description={url} actions={[]} />;
  };
}
