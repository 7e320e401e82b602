import { useEffect, useState, type ReactNode } from 'react';
import type { Entry } from '../entries/entry';
import { getGoldenRank } from '../entries/goldenRank';
import { useStores } from '../storage/useStores';
import { GoldenBanner } from './GoldenBanner';

const BANNER_TIMEOUT_MS = 5000;

/** Shows the message of a golden entry, over any screen, when the user saves one. */
export function GoldenAnnouncer(): ReactNode {
  const { entryStore } = useStores();
  const [golden, setGolden] = useState<{ entry: Entry; rank: number } | null>(null);

  useEffect(
    () =>
      entryStore.addChangeListener(({ origin, savedEntries: [entry] }) => {
        if (origin === 'delete') {
          setGolden(null);
        } else if (origin === 'save' && entry !== undefined) {
          const rank = getGoldenRank(entryStore.getState().entries, entry);
          setGolden(rank === null ? null : { entry, rank });
        }
      }),
    [entryStore],
  );

  useEffect(() => {
    if (golden === null) {
      return undefined;
    }
    const timer = setTimeout(() => setGolden(null), BANNER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [golden]);

  return (
    golden && <GoldenBanner key={golden.entry.id} {...golden} onDismiss={() => setGolden(null)} />
  );
}
