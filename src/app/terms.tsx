import type { ReactNode } from 'react';
import { LegalScreen } from '../help/LegalScreen';

export default function TermsRoute(): ReactNode {
  return <LegalScreen name="terms" />;
}
