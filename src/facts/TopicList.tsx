import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Palette from 'lucide-react-native/icons/palette';
import Shapes from 'lucide-react-native/icons/shapes';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/Icon';
import { IllustratedIntro } from '../ui/IllustratedIntro';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { ScrollContent } from '../ui/ScrollContent';
import { FACT_TOPICS, type FactTopic } from './factArticles';

const ICONS: Record<FactTopic, LucideIcon> = {
  shape: Shapes,
  color: Palette,
  interval: CalendarClock,
  duration: Hourglass,
  blood: Stethoscope,
};

interface TopicListProps {
  selectedTopic?: FactTopic;
  onSelect: (topic: FactTopic) => void;
}

export function TopicList({ selectedTopic, onSelect }: TopicListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <IllustratedIntro illustration="facts" message={t('facts.intro')} />
      <ListSection>
        {FACT_TOPICS.map((topic) => (
          <ListRow
            key={topic}
            icon={ICONS[topic]}
            title={t(`facts.articles.${topic}.title`)}
            status={t(`facts.articles.${topic}.summary`)}
            trailing={
              topic === selectedTopic ? (
                <Icon icon={BookOpen} color="accentText" size={18} />
              ) : undefined
            }
            onPress={() => onSelect(topic)}
          />
        ))}
      </ListSection>
    </ScrollContent>
  );
}
