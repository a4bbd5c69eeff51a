import type {ReactElement} from 'react';
import {CurvedHeader} from '../components/common/CurvedHeader';
import {Screen} from '../components/common/Screen';
import {SourceContent} from '../components/source/SourceContent';
import {parseHttpsHost} from '../domain/text/httpsUrl';
import type {ScreenProps} from '../navigation/routes';

export function SourceScreen({route}: ScreenProps<'Source'>): ReactElement {
  const {title, url, storedSource} = route.params;
  return (
    <Screen>
      <CurvedHeader title={title} description={parseHttpsHost(url) ?? ''} />
      <SourceContent key={url} url={url} storedSource={storedSource} />
    </Screen>
  );
}
