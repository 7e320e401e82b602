// Hermes lacks Intl.PluralRules, which i18next requires.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder reads only UTF-8. Spreadsheets also save UTF-16 and Windows-1252.
globalThis.TextDecoder = TextDecoder;
