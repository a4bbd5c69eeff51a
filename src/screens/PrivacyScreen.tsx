import type {ReactElement} from 'react';
import {Screen} from '../components/common/Screen';

export function PrivacyScreen(): ReactElement {
  return <Screen />;
}
