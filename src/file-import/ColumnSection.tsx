import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SELECTABLE_KINDS } from '../csv-import/assignColumns';
import { Icon } from '../ui/Icon';
import { ListSection } from '../ui/ListSection';
import { getRowLabel, RowContent, type RowContentProps } from '../ui/RowContent';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { ColumnOptions, type CsvOptionsProps } from './ColumnOptions';
import { DateOrderOptions } from './DateOrderOptions';
import { getExcerpt } from './importMessages';

const ICONS = { date: CalendarDays, time: Clock, shape: Shapes };

function ExpandableRow({
  children,
  ...content
}: RowContentProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        role="button"
        aria-label={getRowLabel(content)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowContent
          {...content}
          trailing={
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" size={18} />
          }
        />
      </Touchable>
      {isExpanded && (
        <View role="radiogroup" aria-label={content.title} style={styles.options}>
          {children}
        </View>
      )}
    </>
  );
}

/** Shows which columns hold the date, time and shape, and lets the user correct them. */
export function ColumnSection(props: CsvOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { columnMap, ambiguousDate } = props.analysis;
  const { dateOrder } = props.options;
  return (
    <ListSection label={t('importExport.columns.title')}>
      {SELECTABLE_KINDS.map((kind) => (
        <ExpandableRow
          key={kind}
          icon={ICONS[kind]}
          title={t(`importExport.columns.${kind}`)}
          status={
            columnMap[kind] === undefined
              ? t(`importExport.columns.${kind === 'time' ? 'withDate' : 'none'}`)
              : t('importExport.columns.source', { column: getExcerpt(columnMap[kind].name) })
          }
        >
          <ColumnOptions kind={kind} {...props} />
        </ExpandableRow>
      ))}
      {ambiguousDate !== null && dateOrder !== undefined && (
        <ExpandableRow
          icon={ArrowLeftRight}
          title={t('importExport.columns.dateOrder')}
          status={t(`importExport.columns.${dateOrder}`)}
        >
          <DateOrderOptions {...props} />
        </ExpandableRow>
      )}
    </ListSection>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: {
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.block,
    backgroundColor: colors.background,
  },
}));
