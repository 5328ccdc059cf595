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

// i18next's own formatter caches an Intl.NumberFormat for every distinct set of
// interpolated values, which would leak native objects throughout a scan.
const numberFormat = new Intl.NumberFormat('en');
i18next.services.formatter.add('number', value => numberFormat.format(value));
