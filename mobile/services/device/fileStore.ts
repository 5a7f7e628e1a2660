import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../appServices';

/** Resolved on each use, and never stored: iOS moves the app's directory when the app is updated. */
function getDirectory(): Directory {
  const directory = new Directory(Paths.document, 'pending-files');
  directory.create({ idempotent: true });
  return directory;
}

export const fileStore: FileStore = {
  async saveFile(fileId, sourceUri) {
    await new File(sourceUri).copy(new File(getDirectory(), fileId));
  },
  async getFileUri(fileId) {
    const file = new File(getDirectory(), fileId);
    return file.exists ? file.uri : null;
  },
  async deleteFilesExcept(fileIds) {
    for (const entry of getDirectory().list()) {
      if (!fileIds.has(entry.name)) entry.delete();
    }
  },
  // axios sends through XMLHttpRequest, whose native side streams a part from its `uri` and requires a `type`.
  createUploadPart: async (uri, name) => ({ uri, name, type: 'application/octet-stream' }) as unknown as Blob,
};
