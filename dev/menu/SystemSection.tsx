import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { MAX_DURATION_MS } from '../../src/entries/validateEntryDraft';
import { SHORTCUT_IDS } from '../../src/services/AppShortcuts';
import { LIVE_TIMER_ACTION_TYPES } from '../../src/services/LiveTimer';
import { buildLiveTimerLink } from '../../src/services/liveTimerLinks';
import { ElapsedTime } from '../../src/timer/ElapsedTime';
import { Card } from '../../src/ui/Card';
import { Chip, ChipGroup } from '../../src/ui/Chip';
import { Text } from '../../src/ui/Text';
import type { FakeServices } from '../fakes/createFakeServices';
import { PROMPT_RESULTS } from '../fakes/FakeDeviceLock';

interface SystemSectionProps {
  fakes: FakeServices;
  onClose: () => void;
}

function LiveTimerCard({ fakes, onClose }: SystemSectionProps): ReactNode {
  const { appShortcuts, liveTimer } = fakes;
  const content = useStore(liveTimer.store, (state) => state.timer?.content);
  if (content === undefined) {
    return (
      <Card label="Lock screen">
        <Text color="secondaryText">No live timer</Text>
        <ChipGroup>
          <Chip
            label="Start a timer 4 hours ago"
            onPress={() => {
              onClose();
              appShortcuts.pressShortcut('startTimer', Date.now() - MAX_DURATION_MS);
            }}
          />
        </ChipGroup>
      </Card>
    );
  }
  const { labels, sessionId, startAt, dayCountLevel } = content;
  return (
    <Card label="Lock screen">
      <Text variant="cardTitle">{`${labels.title} · ${labels.status}`}</Text>
      <ElapsedTime startAt={startAt} variant="figure" />
      <Text color="secondaryText">{`Icon set: ${dayCountLevel}`}</Text>
      <ChipGroup>
        {LIVE_TIMER_ACTION_TYPES.map((type) => (
          <Chip
            key={type}
            label={`Send ${type}`}
            onPress={() => {
              onClose();
              liveTimer.openLink(buildLiveTimerLink(type, sessionId));
            }}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

function ShortcutsCard({ fakes: { appShortcuts }, onClose }: SystemSectionProps): ReactNode {
  const { titles } = useStore(appShortcuts.store);
  return (
    <Card label="Icon shortcuts">
      <ChipGroup>
        {SHORTCUT_IDS.map((id) => (
          <Chip
            key={id}
            label={`Shortcut: ${titles?.[id] ?? id}`}
            onPress={() => {
              onClose();
              appShortcuts.pressShortcut(id);
            }}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

function NotificationsCard({ fakes }: { fakes: FakeServices }): ReactNode {
  const { store } = fakes.notificationScheduler;
  const { permission, pendingByChannel } = useStore(store);
  const isDenied = permission === 'denied';
  return (
    <Card label="Notifications">
      {Object.entries(pendingByChannel).map(([channelId, notifications]) => {
        const [next] = notifications;
        return (
          <Text key={channelId} color="secondaryText">
            {`${channelId}: ${notifications.length} pending`}
            {next && `, next at ${new Date(next.fireAt).toLocaleString()}: ${next.body}`}
          </Text>
        );
      })}
      <ChipGroup>
        <Chip
          role="checkbox"
          label="Deny notifications"
          isSelected={isDenied}
          onPress={() => store.setState({ permission: isDenied ? 'granted' : 'denied' })}
        />
      </ChipGroup>
    </Card>
  );
}

function DeviceLockCard({ fakes }: { fakes: FakeServices }): ReactNode {
  const { store } = fakes.deviceLock;
  const { hasPasscode, promptResult } = useStore(store);
  return (
    <Card label="Device lock">
      <ChipGroup>
        {PROMPT_RESULTS.map((result) => (
          <Chip
            key={result}
            role="radio"
            label={`Prompt: ${result}`}
            isSelected={promptResult === result}
            onPress={() => store.setState({ promptResult: result })}
          />
        ))}
        <Chip
          role="checkbox"
          label="No passcode"
          isSelected={!hasPasscode}
          onPress={() => store.setState({ hasPasscode: !hasPasscode })}
        />
      </ChipGroup>
    </Card>
  );
}

/** Stands in for the lock screen, the app's icon and the system's prompts. */
export function SystemSection({ fakes, onClose }: SystemSectionProps): ReactNode {
  return (
    <>
      <LiveTimerCard fakes={fakes} onClose={onClose} />
      <ShortcutsCard fakes={fakes} onClose={onClose} />
      <NotificationsCard fakes={fakes} />
      <DeviceLockCard fakes={fakes} />
    </>
  );
}
