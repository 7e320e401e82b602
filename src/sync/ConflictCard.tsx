import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Entry } from '../entries/entry';
import { useStores } from '../storage/useStores';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { usePresentToast } from '../ui/ToastProvider';
import { SPACING } from '../ui/tokens';
import { useAsyncAction } from '../ui/useAsyncAction';
import { usePresentUndoToast } from '../ui/usePresentUndoToast';
import { resolveConflict } from './conflicts';
import { ConflictVersion } from './ConflictVersion';
import { isConflict } from './logRows';
import { useSyncEngine } from './useSyncEngine';

/** "unknown": the other version was removed with the account. */
function getConflictKind(otherVersion: Entry | undefined): 'edited' | 'deleted' | 'unknown' {
  if (otherVersion === undefined) {
    return 'unknown';
  }
  return otherVersion.deletedAt === null ? 'edited' : 'deleted';
}

function ConflictChoices({ entry, onDeleted }: { entry: Entry; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const { entryStore } = useStores();
  const presentToast = usePresentToast();
  const presentUndoToast = usePresentUndoToast();
  const otherVersion = useStore(useSyncEngine().pullStateStore, (state) =>
    state.conflictingVersions.find(({ id }) => id === entry.id),
  );
  const kind = getConflictKind(otherVersion);

  const chooseVersion = useAsyncAction(async (version: Entry) => {
    const { updatedAt } = await resolveConflict(entryStore, version, [
      entry,
      otherVersion ?? entry,
    ]);
    if (version.deletedAt !== null) {
      presentUndoToast({ message: t('entry.deletion.done') }, () =>
        entryStore.restoreEntries([{ ...entry, updatedAt }]),
      );
      onDeleted();
    } else {
      presentToast({ message: t('sync.conflict.resolved') });
    }
  });

  return (
    <Card>
      <View style={styles.header}>
        <Icon icon={Split} color="accentText" />
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {t('entry.conflict')}
        </Text>
      </View>
      <Text color="secondaryText">{t(`sync.conflict.messages.${kind}`)}</Text>
      {otherVersion !== undefined && kind === 'edited' ? (
        <View style={styles.versions}>
          <ConflictVersion
            source="local"
            version={entry}
            otherVersion={otherVersion}
            onChoose={chooseVersion}
          />
          <ConflictVersion
            source="remote"
            version={otherVersion}
            otherVersion={entry}
            onChoose={chooseVersion}
          />
        </View>
      ) : (
        <Button
          variant="secondary"
          label={t('sync.conflict.keepEntry')}
          onPress={() => chooseVersion(entry)}
        />
      )}
      {otherVersion !== undefined && kind === 'deleted' && (
        <Button
          variant="danger"
          label={t('sync.conflict.deleteEntry')}
          onPress={() => chooseVersion(otherVersion)}
        />
      )}
    </Card>
  );
}

/** Shows both versions of an entry that is marked as a conflict, and otherwise nothing. */
export function ConflictCard({
  entryId,
  onDeleted,
}: {
  entryId: string;
  onDeleted: () => void;
}): ReactNode {
  const { entryStore } = useStores();
  const entry = useStore(entryStore, () => entryStore.findEntry(entryId));
  return entry !== undefined && isConflict(entry) ? (
    <ConflictChoices entry={entry} onDeleted={onDeleted} />
  ) : null;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  title: { flex: 1 },
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
