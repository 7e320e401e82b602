import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../src/ui/Card';
import { Chip, ChipGroup } from '../../src/ui/Chip';
import type { FakeServices } from '../fakes/createFakeServices';

const LOCALES = ['en-US', 'en-GB', 'es-ES', 'pt-BR', 'de-DE', 'fr-FR', 'zh-CN'];
const TILTS = { 'Tilt left': { x: -0.6, y: 0.6 }, 'Tilt right': { x: 0.6, y: 0.6 } };

export function DeviceSection({
  fakes: { networkMonitor, tiltSensor },
}: {
  fakes: FakeServices;
}): ReactNode {
  const { i18n } = useTranslation();
  const isOnline = useSyncExternalStore(networkMonitor.addListener, networkMonitor.isOnline);
  return (
    <Card label="Device">
      <ChipGroup>
        {LOCALES.map((locale) => (
          <Chip
            key={locale}
            role="radio"
            label={locale}
            isSelected={i18n.language === locale}
            onPress={() => i18n.changeLanguage(locale)}
          />
        ))}
      </ChipGroup>
      <ChipGroup>
        <Chip
          role="checkbox"
          label="Offline"
          isSelected={!isOnline}
          onPress={() => networkMonitor.setIsOnline(!isOnline)}
        />
        {Object.entries(TILTS).map(([label, tilt]) => (
          <Chip key={label} label={label} onPress={() => tiltSensor.emitEvent(tilt)} />
        ))}
      </ChipGroup>
    </Card>
  );
}
