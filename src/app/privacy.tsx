import type { ReactNode } from 'react';
import { LegalScreen } from '../help/LegalScreen';

export default function PrivacyRoute(): ReactNode {
  return <LegalScreen name="privacy" />;
}
