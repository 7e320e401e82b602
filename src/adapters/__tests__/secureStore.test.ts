import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { createSecureStore } from '../secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(async () => 'value'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const secureStore = createSecureStore();

it('restricts every item to this device', async () => {
  await secureStore.setItem('key', 'value');
  const value = await secureStore.getItem('key');
  await secureStore.removeItem('key');

  const expectedOptions = { keychainAccessible: 'thisDeviceOnly' };
  expect(value).toBe('value');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', expectedOptions);
  expect(getItemAsync).toHaveBeenCalledWith('key', expectedOptions);
  expect(deleteItemAsync).toHaveBeenCalledWith('key', expectedOptions);
});

it.each([
  ['getItem', getItemAsync],
  ['setItem', setItemAsync],
  ['removeItem', deleteItemAsync],
])('rejects %s when the keychain fails', async (methodName, libraryFunction) => {
  libraryFunction.mockRejectedValueOnce(new Error('The keychain is locked'));

  await expect(secureStore[methodName]('key', 'value')).rejects.toThrow('The keychain is locked');
});
