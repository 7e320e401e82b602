import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../src/ui/Button';
import { Icon } from '../../src/ui/Icon';
import { ScrollContent } from '../../src/ui/ScrollContent';
import { createThemedStyles } from '../../src/ui/theme';
import { SPACING } from '../../src/ui/tokens';
import { Touchable } from '../../src/ui/Touchable';
import type { FakeServices } from '../fakes/createFakeServices';
import { BackupSection } from './BackupSection';
import { DeviceSection } from './DeviceSection';
import { LocationSection } from './LocationSection';
import { StorageSection, type RestartApp } from './StorageSection';
import { SyncSection } from './SyncSection';
import { SystemSection } from './SystemSection';

/** A handle in the right margin that opens the controls of the fakes. */
export function DevMenu({
  fakes,
  onRestart,
}: {
  fakes: FakeServices;
  onRestart: RestartApp;
}): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function closeMenu(): void {
    setIsOpen(false);
  }

  if (!isOpen) {
    return (
      <Touchable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon icon={Wrench} color="onInverseSurface" size={11} />
      </Touchable>
    );
  }
  return (
    <SafeAreaView edges={['top']} style={[StyleSheet.absoluteFill, styles.menu]}>
      <Button
        variant="secondary"
        label="Close dev menu"
        onPress={closeMenu}
        style={styles.closeButton}
      />
      <ScrollContent>
        <StorageSection
          onRestart={(keyValueStore) => {
            closeMenu();
            onRestart(keyValueStore);
          }}
        />
        <DeviceSection fakes={fakes} />
        <SystemSection fakes={fakes} onClose={closeMenu} />
        <LocationSection fakes={fakes} />
        <BackupSection fakes={fakes} />
        <SyncSection fakes={fakes} />
      </ScrollContent>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    position: 'absolute',
    right: 0,
    top: '55%',
    width: 16,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.inverseSurface,
    opacity: 0.4,
  },
  menu: { backgroundColor: colors.background },
  closeButton: { marginHorizontal: SPACING.screen, marginVertical: SPACING.md },
}));
