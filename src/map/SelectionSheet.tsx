import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Entry } from '../entries/entry';
import { EntryList } from '../entry-list/EntryList';
import { useIsWideLayout } from '../ui/layout';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { useBackHandler } from '../ui/useBackHandler';
import { EntryCard } from './EntryCard';
import { SheetHeader } from './SheetHeader';

const LIST_SNAP_POINTS = ['76%'];
const WIDE_LAYOUT_SHEET_WIDTH = 400;

interface SelectionSheetProps {
  /** Newest first. */
  entries: readonly Entry[];
  /** The height at the top of the map that the sheet never covers. */
  topInset: number;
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
export function SelectionSheet({ entries, topInset, onClose }: SelectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isWideLayout = useIsWideLayout();
  const singleEntry = entries.length === 1 ? entries[0] : undefined;
  const isList = singleEntry === undefined;
  return (
    <BottomSheet
      key={isList ? 'list' : 'card'}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={topInset}
      snapPoints={isList ? LIST_SNAP_POINTS : undefined}
      enableDynamicSizing={!isList}
      // A drag on the list scrolls it instead of moving the sheet.
      enableContentPanningGesture={!isList}
      enablePanDownToClose
      onClose={onClose}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      containerStyle={isWideLayout && styles.wideContainer}
    >
      {isFocused && <BackButtonListener onBack={onClose} />}
      {isList ? (
        <>
          <SheetHeader title={t('map.entriesHere', { count: entries.length })} onClose={onClose} />
          {/* The key resets the scroll position when another site is selected. */}
          <EntryList key={entries.at(-1)?.id} entries={entries} hasDateHeadings />
        </>
      ) : (
        <EntryCard entry={singleEntry} onClose={onClose} />
      )}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wideContainer: { width: WIDE_LAYOUT_SHEET_WIDTH, marginLeft: SPACING.md, overflow: 'visible' },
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
    height: 4,
    marginVertical: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlOutline,
  },
}));
