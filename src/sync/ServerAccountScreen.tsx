import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Unplug from 'lucide-react-native/icons/unplug';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServerAccount } from '../services/RemoteConnector';
import { useShowDialog } from '../ui/DialogProvider';
import { IllustratedIntro } from '../ui/IllustratedIntro';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { navigateBack } from '../ui/navigateBack';
import { RowContent } from '../ui/RowContent';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useSyncEngine } from './useSyncEngine';

export function ServerAccountScreen({
  account,
  onEdit,
}: {
  account: ServerAccount;
  onEdit: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { forgetAccount } = useSyncEngine();
  const showDialog = useShowDialog();

  const handleDisconnect = useAsyncAction(async () => {
    const actionId = await showDialog({
      title: t('sync.server.disconnect.title'),
      message: t('sync.server.disconnect.message'),
      actions: [{ id: 'disconnect', label: t('sync.server.disconnect.action'), variant: 'danger' }],
    });
    if (actionId !== null) {
      navigateBack();
      await forgetAccount();
    }
  });

  return (
    <Screen title={t('sync.server.title')}>
      <ScrollContent>
        <IllustratedIntro illustration="sync" message={t('sync.server.savedMessage')} />
        <ListSection>
          <RowContent icon={Link} title={t('sync.server.address')} status={account.address} />
          <RowContent icon={User} title={t('sync.server.userName')} status={account.userName} />
        </ListSection>
        <ListSection>
          <ListRow icon={Pencil} title={t('sync.server.change')} onPress={onEdit} />
          <ListRow
            icon={Unplug}
            title={t('sync.server.disconnect.row')}
            isDestructive
            trailing={null}
            onPress={handleDisconnect}
          />
        </ListSection>
      </ScrollContent>
    </Screen>
  );
}
