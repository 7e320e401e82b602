import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasCoordinates, type Coordinates } from '../entries/coordinates';
import { createRevision } from '../entries/revisions';
import type { LocationService } from '../services/LocationService';
import type { EntryChangeEvent } from '../storage/entryStore';
import type { Stores } from '../storage/openStores';
import { logError } from '../utils/logError';
import { requestFix } from './requestFix';

/** One location fix for one entry. */
export interface Capture {
  /**
   * The fix of a "draft" is held until the Editor saves it, as a new "entry" or as an "edit" of a
   * stored one. The fix of those two is written to storage when it arrives.
   */
  target: 'draft' | 'edit' | 'entry';
  /** Identifies the fix, so that the result of a cancelled or replaced one is ignored. */
  request: Promise<Coordinates | null>;
  result: 'pending' | 'failed' | Coordinates;
}

type CapturesByEntryId = Readonly<Record<string, Capture>>;

export interface CaptureStore extends Omit<StoreApi<CapturesByEntryId>, 'setState'> {
  /** Requests a fix without waiting for it. Does nothing while the locationOn setting is false. */
  startCapture(entryId: string, target: 'draft' | 'entry'): void;
  cancelCapture(entryId: string): void;
  /** Cancels the capture unless its entry has been saved. */
  cancelDraftCapture(entryId: string): void;
  handleEntryChange(event: EntryChangeEvent): void;
}

export function createCaptureStore(
  { entryStore, settingsStore }: Stores,
  locationService: LocationService,
): CaptureStore {
  const { setState, ...readableStore } = createStore<CapturesByEntryId>(() => ({}));

  function findCapture(entryId: string): Capture | undefined {
    return readableStore.getState()[entryId];
  }

  function removeCapture(entryId: string): void {
    setState(({ [entryId]: _removedCapture, ...captures }) => captures, true);
  }

  function writeCoordinates(entryId: string, coordinates: Coordinates): Promise<void> {
    return entryStore.applyChanges('location', (context) => {
      const entry = entryStore.findEntry(entryId);
      const shouldWrite = entry && !hasCoordinates(entry) && settingsStore.getState().locationOn;
      return {
        savedEntries: shouldWrite
          ? [createRevision({ ...entry, ...coordinates }, entry, context)]
          : [],
        purgedIds: [],
      };
    });
  }

  /** Keeps `capture` until it has both a result and a stored entry, then writes the result. */
  function updateCapture(entryId: string, capture: Capture): void {
    if (capture.target === 'draft' || capture.result === 'pending') {
      setState({ [entryId]: capture });
      return;
    }
    removeCapture(entryId);
    if (capture.result !== 'failed') {
      writeCoordinates(entryId, capture.result).catch((error) =>
        logError('Writing the coordinates of an entry failed', error),
      );
    }
  }

  return {
    ...readableStore,
    cancelCapture: removeCapture,

    startCapture(entryId, target) {
      if (!settingsStore.getState().locationOn) {
        return;
      }
      const request = requestFix(locationService);
      updateCapture(entryId, { target, request, result: 'pending' });
      request.then((coordinates) => {
        const capture = findCapture(entryId);
        if (capture?.request === request) {
          updateCapture(entryId, { ...capture, result: coordinates ?? 'failed' });
        }
      });
    },

    cancelDraftCapture(entryId) {
      if (findCapture(entryId)?.target === 'draft') {
        removeCapture(entryId);
      }
    },

    handleEntryChange({ origin, savedEntries }) {
      if (origin !== 'save') {
        return;
      }
      for (const { id, createdAt, updatedAt } of savedEntries) {
        const capture = findCapture(id);
        if (capture?.target === 'draft') {
          updateCapture(id, { ...capture, target: createdAt === updatedAt ? 'entry' : 'edit' });
        } else if (capture?.target === 'edit') {
          // Undo saves the previous revision, which did not request this fix.
          removeCapture(id);
        }
      }
    },
  };
}
