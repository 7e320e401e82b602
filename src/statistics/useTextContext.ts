import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/useFormatters';
import type { TextContext } from './figureLabels';

export function useTextContext(): TextContext {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => ({ t, formatters }), [t, formatters]);
}
