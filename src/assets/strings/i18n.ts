import {createInstance} from 'i18next';
import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // Text goes to native views and speech, never to HTML.
  interpolation: {escapeValue: false},
});
