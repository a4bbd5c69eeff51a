import {type ReactElement, useRef} from 'react';
import {WebView} from 'react-native-webview';
import {isHttpsUrl} from '../../domain/text/httpsUrl';
import type {WebViewProps} from './webView';

/** The library hands a URL outside this list to other apps, so the list admits everything. */
const ORIGIN_WHITELIST = ['*'];

/** Loads HTTPS pages only, keeps no cookies or cache, and runs none of a page's scripts. */
export function IncognitoWebView({url, onLoad, onError}: WebViewProps): ReactElement {
  const hasFailedRef = useRef(false);

  function handleError(): void {
    hasFailedRef.current = true;
    onError();
  }

  return (
    <WebView
      source={{uri: url}}
      incognito
      javaScriptEnabled={false}
      thirdPartyCookiesEnabled={false}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={request => isHttpsUrl(request.url)}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      // An error page finishes loading too.
      onLoad={() => hasFailedRef.current || onLoad()}
      onError={handleError}
      onHttpError={handleError}
      onContentProcessDidTerminate={handleError}
      onRenderProcessGone={handleError}
    />
  );
}
