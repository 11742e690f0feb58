import type { KeyValueStorage } from '../types/services';

interface UserStorage extends KeyValueStorage {
  /** Removes every key that was used, and drops later writes, such as a throttled save. */
  erase(): Promise<void>;
}

export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
): UserStorage {
  const usedKeys = new Set<string>();
  let isErased = false;

  function getUserKey(key: string): string {
    const userKey = `${userId}/${key}`;
    usedKeys.add(userKey);
    return userKey;
  }

  return {
    getItem: key => storage.getItem(getUserKey(key)),
    removeItem: key => storage.removeItem(getUserKey(key)),
    async setItem(key, value) {
      if (!isErased) {
        await storage.setItem(getUserKey(key), value);
      }
    },
    async erase() {
      isErased = true;
      await Promise.all([...usedKeys].map(key => storage.removeItem(key)));
    },
  };
}
