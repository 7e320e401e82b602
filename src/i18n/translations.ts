import de from './locales/de';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';
import pt from './locales/pt';
import zh from './locales/zh';

export const TRANSLATIONS = { en, es, pt, de, fr, zh };
export const LANGUAGES = Object.keys(TRANSLATIONS);
