import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

// eslint-disable-next-line import/no-named-as-default-member
i18next.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: 'en',
  // React renders strings as text, so escaping would corrupt file names.
  interpolation: { escapeValue: false },
});
