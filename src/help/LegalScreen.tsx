import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { IllustratedIntro } from '../ui/IllustratedIntro';
import { MarkdownText } from '../ui/MarkdownText';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';

const ILLUSTRATIONS = { terms: 'report', privacy: 'lock' } as const;

export function LegalScreen({ name }: { name: keyof typeof ILLUSTRATIONS }): ReactNode {
  const { t } = useTranslation();
  const sections: Record<string, { title: string; body: string }> = t(`help.${name}.sections`, {
    returnObjects: true,
  });
  return (
    <Screen title={t(`help.${name}.title`)}>
      <ScrollContent>
        <IllustratedIntro illustration={ILLUSTRATIONS[name]} message={t(`help.${name}.intro`)} />
        {Object.values(sections).map(({ title, body }) => (
          <Card key={title} label={title}>
            <MarkdownText markdown={body} />
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
