import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDayStart } from '../entries/days';
import type { Entry } from '../entries/entry';
import { useFormatters } from '../i18n/useFormatters';
import { useContentPadding } from '../ui/layout';
import { SectionLabel } from '../ui/SectionLabel';
import { SPACING } from '../ui/tokens';
import { EntryRow } from './EntryRow';

interface EntryListProps extends Pick<
  FlashListProps<Entry>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onScroll'
> {
  /** The entries in display order, ascending or descending by startAt. */
  entries: readonly Entry[];
  /** Shows the date above the first entry of each day. */
  hasDateHeadings?: boolean;
  ref?: Ref<FlashListRef<Entry>>;
}

function isSameDay(entry: Entry, other: Entry | undefined): boolean {
  return other !== undefined && getDayStart(entry.startAt) === getDayStart(other.startAt);
}

/** A screen's virtualised timeline. Other content scrolls with it as ListHeaderComponent. */
export function EntryList({
  entries,
  hasDateHeadings = false,
  ...listProps
}: EntryListProps): ReactNode {
  const { formatFullDate } = useFormatters();

  function renderItem({ item, index }: { item: Entry; index: number }): ReactElement {
    return (
      <View>
        {hasDateHeadings && !isSameDay(item, entries[index - 1]) && (
          <SectionLabel style={styles.dateHeading}>{formatFullDate(item.startAt)}</SectionLabel>
        )}
        <EntryRow entry={item} isLast={!isSameDay(item, entries[index + 1])} />
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderItem}
      keyExtractor={(entry) => entry.id}
      // The default keeps the scroll position, which hides a prepended row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={useContentPadding()}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  dateHeading: { paddingTop: SPACING.sm, paddingBottom: 10 },
});
