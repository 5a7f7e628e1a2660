import { ApiError } from '@midmak/domain/contract/errors';
import type { UploadPurpose } from '@midmak/domain/contract/uploads';
import { hasErrorCode, resolveNotFound } from '../api/errors';
import type { ApiClient } from '../api/httpClient';
import type { AppServices, FileStore } from '../appServices';
import type { SqlExecutor } from '../database/localDatabase';

const LOCAL_ID_PREFIX = 'local-';
const LOCAL_ID_PATTERN = /local-[0-9a-f-]{36}/g;

export interface FileReference {
  /** A local file's id, or the id of an upload that the server has. */
  id: string;
  fileName?: string;
}

interface UploadRow {
  idempotency_key: string;
  upload_id: string | null;
}

export interface LocalFiles {
  /** Copies a picker's temporary file to persistent storage, and resolves with its local id. */
  saveFile(sourceUri: string): Promise<string>;
  /** Uploads the local files that are not uploaded yet, and resolves with all the server's ids. */
  uploadFiles(files: readonly FileReference[], purpose: UploadPurpose): Promise<string[]>;
  /** Runs `send`. If the server has cleaned up uploads of `files`, forgets those and runs it once more. */
  sendWithUploads<Result>(files: readonly FileReference[], send: () => Promise<Result>): Promise<Result>;
}

export function isLocalFileId(id: string): boolean {
  return id.startsWith(LOCAL_ID_PREFIX);
}

export function createLocalFiles(
  sql: SqlExecutor,
  api: ApiClient,
  { fileStore, createId }: Pick<AppServices, 'fileStore' | 'createId'>,
): LocalFiles {
  async function findUploadRow(fileId: string): Promise<UploadRow | undefined> {
    return (await sql.getAllAsync<UploadRow>('select * from uploads where file_id = ?', [fileId]))[0];
  }

  async function uploadFile(
    { id, fileName = 'photo.jpg' }: FileReference,
    purpose: UploadPurpose,
  ): Promise<string> {
    await sql.runAsync('insert or ignore into uploads values (?, ?, null)', [id, createId()]);
    const row = await findUploadRow(id);
    if (row?.upload_id) return row.upload_id;

    const uri = await fileStore.getFileUri(id);
    if (!uri) throw new ApiError('upload_not_found', { message: `The local file ${id} is missing` });
    const options = { file: await fileStore.createUploadPart(uri, id), idempotencyKey: row?.idempotency_key };
    const upload = await api
      .callRoute('createUpload', { purpose, fileName }, options)
      .catch((error: unknown) => {
        // The first upload with this key cannot be retrieved, so the file is sent again like a cleaned-up one.
        throw hasErrorCode(error, 'idempotency_key_reused') ? new ApiError('upload_not_found') : error;
      });
    await sql.runAsync('update uploads set upload_id = ? where file_id = ?', [upload.id, id]);
    return upload.id;
  }

  /** An upload that still exists keeps its id, which other queued edits may have sent or may expect. */
  async function forgetMissingUpload(fileId: string): Promise<void> {
    const id = (await findUploadRow(fileId))?.upload_id;
    if (id && (await api.callRoute('getUpload', { id }).catch(resolveNotFound))) return;
    await sql.runAsync('delete from uploads where file_id = ?', [fileId]);
  }

  return {
    async saveFile(sourceUri) {
      const id = LOCAL_ID_PREFIX + createId();
      await fileStore.saveFile(id, sourceUri);
      return id;
    },
    async uploadFiles(files, purpose) {
      const uploadIds: string[] = [];
      for (const file of files)
        uploadIds.push(isLocalFileId(file.id) ? await uploadFile(file, purpose) : file.id);
      return uploadIds;
    },
    async sendWithUploads(files, send) {
      try {
        return await send();
      } catch (error) {
        if (!hasErrorCode(error, 'upload_not_found')) throw error;
        for (const { id } of files) await forgetMissingUpload(id);
        return send();
      }
    },
  };
}

/** Deletes the files that no user's outbox or draft refers to. Call it only while no form is open. */
export async function deleteUnreferencedFiles(sql: SqlExecutor, fileStore: FileStore): Promise<void> {
  const rows = await sql.getAllAsync<{ json: string }>(
    'select json from outbox union all select json from drafts',
    [],
  );
  const fileIds = rows.flatMap((row) => row.json.match(LOCAL_ID_PATTERN) ?? []);
  await fileStore.deleteFilesExcept(new Set(fileIds));
  await sql.runAsync('delete from uploads where file_id not in (select value from json_each(?))', [
    JSON.stringify(fileIds),
  ]);
}
