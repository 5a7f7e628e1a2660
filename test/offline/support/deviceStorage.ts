import { createSqliteDriver } from '@midmak/mobile/__tests__/support/sqliteDriver';
import { createImage } from '../../support/factories';

/** What outlives the app's process. A picked photo's address is the name of its colour. */
export function createDeviceStorage() {
  const files = new Map();
  let savedTokens = null;

  return {
    files,
    driver: createSqliteDriver(),
    tokenStore: {
      usesCookie: false,
      loadTokens: async () => savedTokens,
      saveTokens: async (tokens) => void (savedTokens = tokens),
      clearTokens: async () => void (savedTokens = null),
    },
    fileStore: {
      saveFile: async (fileId, colour) => void files.set(fileId, await createImage(colour)),
      getFileUri: async (fileId) => (files.has(fileId) ? fileId : null),
      createUploadPart: async (uri, fileName) => new File([files.get(uri)], fileName),
      async deleteFilesExcept(fileIds) {
        for (const fileId of files.keys()) if (!fileIds.has(fileId)) files.delete(fileId);
      },
    },
  };
}

/** One process's connection to the database. After the process is killed, no call completes. */
export function openConnection(driver) {
  let remainingCount = Infinity;
  let notifyKilled;

  const guardMethod =
    (method) =>
    (...args) => {
      remainingCount -= 1;
      if (remainingCount >= 0) return method(...args);
      return new Promise(() => notifyKilled());
    };

  return {
    driver: Object.fromEntries(Object.entries(driver).map(([name, method]) => [name, guardMethod(method)])),
    /** Resolves when the process attempts a statement beyond `statementCount`. */
    killAfter(statementCount) {
      remainingCount = statementCount;
      return new Promise((resolve) => (notifyKilled = resolve));
    },
  };
}
