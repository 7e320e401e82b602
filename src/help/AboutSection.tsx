import Constants from 'expo-constants';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { Text } from '../ui/Text';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const links = [
    { key: 'help.guide', path: '/guide', icon: BookOpen },
    { key: 'facts', path: '/facts', icon: Lightbulb },
    { key: 'help.privacy', path: '/privacy', icon: ShieldCheck },
    { key: 'help.terms', path: '/terms', icon: ScrollText },
  ] as const;
  return (
    <>
      <ListSection label={t('settings.sections.about')} footnote={t('settings.disclaimer')}>
        {links.map(({ key, path, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`${key}.title`)}
            status={t(`${key}.summary`)}
            onPress={() => router.navigate(path)}
          />
        ))}
      </ListSection>
      <Text variant="small" color="secondaryText" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </>
  );
}
