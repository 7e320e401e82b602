import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Entry } from '../entries/entry';
import { EntryList } from '../entry-list/EntryList';
import { useIsWideLayout, useSideInsets } from '../ui/layout';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { useBackHandler } from '../ui/useBackHandler';
import { getSingleEntry } from './clusters';
import { EntryCard } from './EntryCard';
import { SheetHeader } from './SheetHeader';
import type { SelectionScope } from './useEntrySelection';

const LIST_HEIGHT_FRACTION = 0.76;
const HANDLE_HEIGHT = 24;
const HANDLE_BAR_HEIGHT = 4;
const LIST_TITLE_KEYS = { site: 'map.entriesHere', period: 'map.entriesOnMap' } as const;
const WIDE_LAYOUT_SHEET_WIDTH = 440;

interface SelectionSheetProps {
  /** Newest first. */
  entries: readonly Entry[];
  scope: SelectionScope;
  /** The height at the top of the map that the sheet never covers. */
  topInset: number;
  /** The height of the map below topInset. */
  availableHeight: number;
  onClose: () => void;
}

// The library's own background and handle are announced to screen readers, in English.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function BackButtonListener({ onBack }: { onBack: () => void }): null {
  useBackHandler(onBack);
  return null;
}

/** The card of one entry, or the list of several. */
export function SelectionSheet({
  entries,
  scope,
  topInset,
  availableHeight,
  onClose,
}: SelectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isWideLayout = useIsWideLayout();
  const { paddingLeft, paddingRight } = useSideInsets();
  const singleEntry = getSingleEntry(entries);
  const isList = singleEntry === undefined;
  const listHeight = Math.round(availableHeight * LIST_HEIGHT_FRACTION);
  const listSnapPoints = useMemo(() => [listHeight], [listHeight]);
  return (
    <BottomSheet
      key={isList ? 'list' : 'card'}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={topInset}
      snapPoints={isList ? listSnapPoints : undefined}
      enableDynamicSizing={!isList}
      // A drag on the list scrolls it instead of moving the sheet.
      enableContentPanningGesture={!isList}
      enablePanDownToClose
      onClose={onClose}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      containerStyle={isWideLayout && styles.wideContainer}
      style={
        isWideLayout ? styles.wideSheet : { marginLeft: paddingLeft, marginRight: paddingRight }
      }
    >
      {isFocused && <BackButtonListener onBack={onClose} />}
      {isList ? (
        // The sheet's content is unbounded until it is measured, and FlashList would mount every row.
        <View style={{ height: listHeight - HANDLE_HEIGHT }}>
          <SheetHeader
            title={t(LIST_TITLE_KEYS[scope], { count: entries.length })}
            onClose={onClose}
          />
          {/* The key resets the scroll position when another site is selected. */}
          <EntryList key={entries.at(-1)?.id} entries={entries} hasDateHeadings />
        </View>
      ) : (
        <EntryCard entry={singleEntry} onClose={onClose} />
      )}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wideContainer: { width: WIDE_LAYOUT_SHEET_WIDTH },
  wideSheet: { marginHorizontal: SPACING.screen },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.sheet,
    boxShadow: `0 -4px 26px ${colors.floatingShadow}`,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: HANDLE_BAR_HEIGHT,
    marginVertical: (HANDLE_HEIGHT - HANDLE_BAR_HEIGHT) / 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlOutline,
  },
}));
