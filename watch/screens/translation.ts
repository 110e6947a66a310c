import { createInstance } from 'i18next';

import { watchApp } from '@/locales/en/watchApp';

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: { watchApp } } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
