import * as healthKit from '@kingstinct/react-native-healthkit';
import { createHealthStore } from '../healthStore';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  CategoryValueSeverity: { notPresent: 1, mild: 2, moderate: 3 },
  isHealthDataAvailable: jest.fn(() => true),
  authorizationStatusFor: jest.fn(),
  requestAuthorization: jest.fn(async () => true),
  saveCategorySample: jest.fn(async () => ({})),
  deleteObjects: jest.fn(async () => 1),
}));

const BLOATING_TYPE = 'HKCategoryTypeIdentifierBloating';
const { AuthorizationStatus, CategoryValueSeverity } = healthKit;
const sample = { entryId: 'id', version: 7, bloating: 'some', startAt: 1000, endAt: 2000 };
const healthStore = createHealthStore();

afterEach(() => jest.clearAllMocks());

it.each([
  ['sharingAuthorized', 'granted'],
  ['sharingDenied', 'denied'],
])('asks only to write bloating, and reports %s as %s', async (statusName, expectedAccess) => {
  healthKit.authorizationStatusFor
    .mockReturnValueOnce(AuthorizationStatus.notDetermined)
    .mockReturnValueOnce(AuthorizationStatus[statusName]);

  expect(await healthStore.requestAccess()).toBe(expectedAccess);
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({ toShare: [BLOATING_TYPE] });
});

it('does not ask on a device without health data', async () => {
  healthKit.isHealthDataAvailable.mockReturnValueOnce(false).mockReturnValueOnce(false);

  expect(await healthStore.requestAccess()).toBe('unavailable');
  expect(healthKit.requestAuthorization).not.toHaveBeenCalled();
});

it.each([
  ['none', 'notPresent'],
  ['some', 'mild'],
  ['a lot', 'moderate'],
])('saves bloating "%s" as %s, with the sync metadata', async (bloating, severityName) => {
  await healthStore.saveSample({ ...sample, bloating });

  expect(healthKit.saveCategorySample).toHaveBeenCalledWith(
    BLOATING_TYPE,
    CategoryValueSeverity[severityName],
    new Date(1000),
    new Date(2000),
    { HKSyncIdentifier: 'id', HKSyncVersion: 7 },
  );
});

it('rejects when HealthKit returns no sample', async () => {
  healthKit.saveCategorySample.mockResolvedValueOnce(undefined);

  await expect(healthStore.saveSample(sample)).rejects.toThrow('did not save');
});

it('deletes only the sample of one entry', async () => {
  await healthStore.deleteSample('id');

  expect(healthKit.deleteObjects).toHaveBeenCalledWith(BLOATING_TYPE, {
    metadata: { withMetadataKey: 'HKSyncIdentifier', value: 'id' },
  });
});

it('rejects when a deletion fails', async () => {
  healthKit.deleteObjects.mockRejectedValueOnce(new Error('The database is locked'));

  await expect(healthStore.deleteSample('id')).rejects.toThrow('The database is locked');
});
