import { useCalendars } from 'expo-localization';
import { createContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequiredContext } from '../utils/useRequiredContext';
import { createFormatters, type Formatters } from './createFormatters';

export const FormattersContext = createContext<Formatters | null>(null);

/** Returns the value for FormattersContext, from the app's language and the device's clock. */
export function useDeviceFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  const [{ uses24hourClock }] = useCalendars();
  return useMemo(() => createFormatters(language, uses24hourClock), [language, uses24hourClock]);
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, 'FormattersContext');
}
