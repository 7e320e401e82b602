import { TEST_LOGIN } from '../../../dev/fakes/testLogin';
import { parseServerForm } from '../parseServerForm';

it.each([
  [' cloud.example/dav ', 'https://cloud.example/dav/'],
  ['HTTPS://Cloud.Example:5006/My Files//', 'https://cloud.example:5006/My%20Files/'],
  ['nas.example:5006', 'https://nas.example:5006/'],
  ['https://cloud.example/files/a@b.example', 'https://cloud.example/files/a@b.example/'],
  ['http://localhost:8080', 'http://localhost:8080/'],
  ['http://127.0.0.1/', 'http://127.0.0.1/'],
])('normalises the address "%s"', (address, expectedAddress) => {
  expect(parseServerForm({ ...TEST_LOGIN, address }).credentials.address).toBe(expectedAddress);
});

it.each([
  ['address', ' ', 'addressRequired'],
  ['address', 'my server', 'addressInvalid'],
  ['address', 'https://cloud.example/?dir=Privy', 'addressInvalid'],
  ['address', 'http://cloud.example', 'addressNotHttps'],
  ['address', 'http://localhost.cloud.example', 'addressNotHttps'],
  ['address', 'http://127.0.0.1.cloud.example', 'addressNotHttps'],
  ['address', 'ftp://cloud.example', 'addressNotHttps'],
  ['address', 'https://robin:secret@cloud.example', 'addressHasCredentials'],
  ['userName', '', 'userNameRequired'],
  ['userName', 'a:b', 'userNameHasColon'],
  ['password', '', 'passwordRequired'],
])('rejects the %s "%s" with %s', (field, value, errorCode) => {
  expect(parseServerForm({ ...TEST_LOGIN, [field]: value })).toEqual({
    credentials: null,
    errors: { [field]: errorCode },
  });
});

it('trims the user name but not the password', () => {
  const { credentials } = parseServerForm({ ...TEST_LOGIN, userName: 'robin ', password: ' a ' });

  expect(credentials).toMatchObject({ userName: 'robin', password: ' a ' });
});
