import en from './locales/en';

export const TRANSLATIONS = { en };
export const LANGUAGES = Object.keys(TRANSLATIONS);
