import { secureStorage } from './secureStorage';

const key = 'mendshift.token';
let token: string | null = null;

/** The bearer token. It lives in the keychain and never enters the store. */
export const sessionToken = {
  current: (): string | null => token,
  async load(): Promise<void> {
    // A keychain restored onto another phone can't be read, which amounts to being signed out.
    token = await secureStorage.getItem(key).catch(() => null);
  },
  async save(value: string): Promise<void> {
    token = value;
    await secureStorage.setItem(key, value);
  },
  async clear(): Promise<void> {
    token = null;
    await secureStorage.removeItem(key);
  },
};
