import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createFileSharer } from '../../src/adapters/fileSharer';
import { Button } from '../../src/ui/Button';
import { IconButton } from '../../src/ui/IconButton';
import { Text } from '../../src/ui/Text';
import { createThemedStyles } from '../../src/ui/theme';
import { RADII, SPACING } from '../../src/ui/tokens';
import { BrowserPdfPreview, downloadTextFile } from '../browser/BrowserFilePreview';
import type { FakeServices } from '../fakes/createFakeServices';
import type { SharedFile } from '../fakes/FakeFileSharer';

const MAX_PREVIEW_LENGTH = 20_000;

/** Downloads `file` in a browser. On a phone, it opens the real share sheet. */
async function saveFile(file: SharedFile): Promise<void> {
  if (file.type === 'pdf') {
    await createFileSharer().sharePdf(file);
  } else if (Platform.OS === 'web') {
    downloadTextFile(file);
  } else {
    await createFileSharer().shareTextFile(file);
  }
}

function SourcePreview({ file }: { file: SharedFile }): ReactNode {
  const styles = useStyles();
  const text = file.type === 'pdf' ? file.html : file.text;
  return (
    <>
      <ScrollView style={styles.preview}>
        <Text selectable variant="small" style={styles.source}>
          {text.slice(0, MAX_PREVIEW_LENGTH)}
        </Text>
      </ScrollView>
      {text.length > MAX_PREVIEW_LENGTH && (
        <Text variant="caption" color="secondaryText">
          {`The first ${MAX_PREVIEW_LENGTH} of ${text.length} characters are shown.`}
        </Text>
      )}
      <Button label="Save file" onPress={() => saveFile(file)} />
    </>
  );
}

/** Covers the app with the file that FakeFileSharer last received. */
export function FakeShareSheet({ fakes }: { fakes: FakeServices }): ReactNode {
  const styles = useStyles();
  const { store } = fakes.fileSharer;
  const file = useStore(store, (state) => state.sharedFile);
  if (file === null) {
    return null;
  }
  return (
    <SafeAreaView
      role="dialog"
      aria-label="Share sheet"
      style={[StyleSheet.absoluteFill, styles.sheet]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {`${file.baseName}.${file.type}`}
        </Text>
        <IconButton
          icon={X}
          label="Close share sheet"
          onPress={() => store.setState({ sharedFile: null })}
        />
      </View>
      {file.type === 'pdf' && Platform.OS === 'web' ? (
        <BrowserPdfPreview file={file} />
      ) : (
        <SourcePreview file={file} />
      )}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: { gap: SPACING.md, padding: SPACING.screen, backgroundColor: colors.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  preview: { flex: 1, borderRadius: RADII.block, backgroundColor: colors.card },
  source: {
    padding: SPACING.md,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
}));
