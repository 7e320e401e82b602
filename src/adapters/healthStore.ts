import {
  AuthorizationStatus,
  authorizationStatusFor,
  CategoryValueSeverity,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveCategorySample,
} from '@kingstinct/react-native-healthkit';
import { Platform } from 'react-native';
import type { Bloating } from '../entries/entry';
import type { HealthAccess, HealthStore } from '../services/HealthStore';

const BLOATING_TYPE = 'HKCategoryTypeIdentifierBloating';

const SEVERITIES: Record<Bloating, CategoryValueSeverity> = {
  none: CategoryValueSeverity.notPresent,
  some: CategoryValueSeverity.mild,
  'a lot': CategoryValueSeverity.moderate,
};

const ACCESS_BY_STATUS: Record<AuthorizationStatus, HealthAccess> = {
  [AuthorizationStatus.notDetermined]: 'undetermined',
  [AuthorizationStatus.sharingDenied]: 'denied',
  [AuthorizationStatus.sharingAuthorized]: 'granted',
};

function getAccess(): HealthAccess {
  // Android's Health Connect has no record type for bloating or for a bowel movement.
  return Platform.OS === 'ios' && isHealthDataAvailable()
    ? ACCESS_BY_STATUS[authorizationStatusFor(BLOATING_TYPE)]
    : 'unavailable';
}

export function createHealthStore(): HealthStore {
  return {
    getAccess,

    async requestAccess() {
      if (getAccess() === 'undetermined') {
        // The result reports that the prompt was handled, not the user's answer.
        await requestAuthorization({ toShare: [BLOATING_TYPE] });
      }
      return getAccess();
    },

    async saveSample({ entryId, version, bloating, startAt, endAt }) {
      // The library passes keys through, so these are the values of HKMetadataKeySync*.
      const metadata = { HKSyncIdentifier: entryId, HKSyncVersion: version };
      const sample = await saveCategorySample(
        BLOATING_TYPE,
        SEVERITIES[bloating],
        new Date(startAt),
        new Date(endAt),
        metadata,
      );
      if (sample === undefined) {
        throw new Error('HealthKit did not save the sample');
      }
    },

    async deleteSample(entryId) {
      await deleteObjects(BLOATING_TYPE, {
        metadata: { withMetadataKey: 'HKSyncIdentifier', value: entryId },
      });
    },
  };
}
