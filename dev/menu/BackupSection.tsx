import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CURRENT_FILE_NAME } from '../../src/backup/backupFiles';
import { buildJsonExport } from '../../src/import-export/jsonExport';
import { getUtcMonth } from '../../src/storage/partitions';
import { Card } from '../../src/ui/Card';
import { Chip, ChipGroup } from '../../src/ui/Chip';
import { Text } from '../../src/ui/Text';
import type { FakeServices } from '../fakes/createFakeServices';
import { generateLog } from '../samples/sampleLogs';

/** Earlier than every sample, so that no log has these entries or a partition for their month. */
const OLD_LOG_END = Date.parse('2019-05-28');

function buildOldExport(): string {
  const entries = generateLog({ entryCount: 24, dailyCounts: [1, 2], seed: 7 }, OLD_LOG_END);
  return buildJsonExport(entries, OLD_LOG_END);
}

export function BackupSection({ fakes }: { fakes: FakeServices }): ReactNode {
  const { target, store: pickerStore } = fakes.backupDirectories;
  const { isFailing } = useStore(target.store);
  const { hasAccess, isAccessPersistent, cancelsPicker } = useStore(pickerStore);
  const [description, setDescription] = useState(describeFiles);

  function describeFiles(): string {
    const files = [...target.filesByName].map(([name, bytes]) => `${name} (${bytes.length} bytes)`);
    return files.join(', ') || 'The folder is empty.';
  }

  function setBackupText(text: string): void {
    target.filesByName.set(CURRENT_FILE_NAME, new TextEncoder().encode(text));
    setDescription(describeFiles());
  }

  function addLostMonth(): void {
    fakes.recoveryStore.textsByMonth.set(getUtcMonth(OLD_LOG_END), buildOldExport());
    setDescription('The snapshot has a month that the log lacks. Press "Restart app".');
  }

  return (
    <Card label="Backup">
      <Text variant="caption" color="secondaryText">
        {description}
      </Text>
      <ChipGroup>
        <Chip
          role="checkbox"
          label="Folder fails"
          isSelected={isFailing}
          onPress={() => target.store.setState({ isFailing: !isFailing })}
        />
        <Chip
          role="checkbox"
          label="Folder access"
          isSelected={hasAccess}
          onPress={() => pickerStore.setState({ hasAccess: !hasAccess })}
        />
        <Chip
          role="checkbox"
          label="Access persists"
          isSelected={isAccessPersistent}
          onPress={() => pickerStore.setState({ isAccessPersistent: !isAccessPersistent })}
        />
        <Chip
          role="checkbox"
          label="Cancel the picker"
          isSelected={cancelsPicker}
          onPress={() => pickerStore.setState({ cancelsPicker: !cancelsPicker })}
        />
        <Chip label="Old phone's backup" onPress={() => setBackupText(buildOldExport())} />
        <Chip label="Truncated backup" onPress={() => setBackupText('{ "entries": [')} />
        <Chip label="Lost month" onPress={addLostMonth} />
      </ChipGroup>
    </Card>
  );
}
