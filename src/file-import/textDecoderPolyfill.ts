import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder reads only UTF-8. Spreadsheets also save UTF-16 and Windows-1252.
// This polyfill loads with the import route, so that its tables are not built at launch.
globalThis.TextDecoder = TextDecoder;
