import type { ServerCredentials } from '../services/RemoteConnector';

const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:\/\//i;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

export interface ServerFormErrors {
  address?: 'addressRequired' | 'addressInvalid' | 'addressNotHttps' | 'addressHasCredentials';
  userName?: 'userNameRequired' | 'userNameHasColon';
  password?: 'passwordRequired';
}

type AddressResult =
  { address: string; error?: never } | { address?: never; error: ServerFormErrors['address'] };

function parseUrl(text: string): URL | null {
  try {
    return new URL(SCHEME_PATTERN.test(text) ? text : `https://${text}`);
  } catch {
    return null;
  }
}

function parseAddress(text: string): AddressResult {
  if (text === '') {
    return { error: 'addressRequired' };
  }
  const url = parseUrl(text);
  if (url === null || url.search !== '' || url.hash !== '') {
    return { error: 'addressInvalid' };
  }
  // The address is stored unencrypted.
  if (url.username !== '' || url.password !== '') {
    return { error: 'addressHasCredentials' };
  }
  const isLoopbackHttp = url.protocol === 'http:' && LOOPBACK_HOST_PATTERN.test(url.hostname);
  if (url.protocol !== 'https:' && !isLoopbackHttp) {
    return { error: 'addressNotHttps' };
  }
  return {
    address: `${url.protocol}//${url.host.toLowerCase()}${url.pathname.replace(/\/*$/, '/')}`,
  };
}

function validateUserName(userName: string): ServerFormErrors['userName'] {
  if (userName === '') {
    return 'userNameRequired';
  }
  // Basic authentication ends the user name at the first colon.
  return userName.includes(':') ? 'userNameHasColon' : undefined;
}

/** Returns normalised credentials, or null and each field's error. The password is not trimmed. */
export function parseServerForm(form: ServerCredentials): {
  credentials: ServerCredentials | null;
  errors: ServerFormErrors;
} {
  const { address, error } = parseAddress(form.address.trim());
  const userName = form.userName.trim();
  const errors: ServerFormErrors = {
    address: error,
    userName: validateUserName(userName),
    password: form.password === '' ? 'passwordRequired' : undefined,
  };
  const isValid = address !== undefined && !errors.userName && !errors.password;
  return { credentials: isValid ? { address, userName, password: form.password } : null, errors };
}
