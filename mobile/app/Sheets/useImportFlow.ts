import { useState } from 'react';
import { useRuntime } from '@/context/RuntimeContext';
import { useSession } from '@/context/SessionContext';
import { useCatalogueWrite } from '@/hooks/queries/products';
import { useAction, type Action } from '@/hooks/useAction';
import { isRejection } from '@/services/api/errors';
import { pickDocument, type PickedDocument } from '@/services/device/media';
import { listWarehouses } from '@/services/offline/mirrorReads';
import { createFieldError } from '@midmak/domain/contract/errors';
import type { ImportOptions, ImportPreview, ImportResult } from '@midmak/domain/contract/imports';
import { LIMITS } from '@midmak/domain/contract/limits';

export const IMPORT_STEPS = ['file', 'columns', 'preview'] as const;

export interface ParsedSheet {
  document: PickedDocument;
  preview: ImportPreview;
  options: ImportOptions;
  /** The options have changed since `preview` was made. */
  isStale: boolean;
}

export interface RejectedSheet {
  document: PickedDocument;
  options: ImportOptions;
  error: unknown;
}

export type ImportState =
  | { step: 'file'; rejection?: RejectedSheet }
  | { step: 'columns' | 'preview'; sheet: ParsedSheet }
  | { step: 'done'; result: ImportResult };

export interface ImportFlow {
  state: ImportState;
  /** The fraction of the file that is uploaded, or null while no upload is running. */
  uploadProgress: number | null;
  pickFile: Action<[]>;
  readFile: Action<[document: PickedDocument, options: ImportOptions, nextStep: 'columns' | 'preview']>;
  apply: Action<[previewId: string]>;
  setState: (state: ImportState) => void;
}

export function useImportFlow(): ImportFlow {
  const { api, database } = useSession();
  const { fileStore } = useRuntime().services;
  const applyImport = useCatalogueWrite('applyImport');
  const [state, setState] = useState<ImportState>({ step: 'file' });
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);

  const readFile = useAction(
    async (document: PickedDocument, options: ImportOptions, step: 'columns' | 'preview') => {
      try {
        if (document.sizeBytes > LIMITS.importBytes)
          throw createFieldError('file', 'file_too_large', LIMITS.importBytes);
        setUploadProgress(0);
        const file = await fileStore.createUploadPart(document.uri, 'sheet');
        const preview = await api.callRoute(
          'previewImport',
          { options },
          { file, onUploadProgress: setUploadProgress },
        );
        setState({ step, sheet: { document, preview, options, isStale: false } });
      } catch (error) {
        if (!isRejection(error) || step === 'preview') throw error;
        setState({ step: 'file', rejection: { document, options, error } });
      } finally {
        setUploadProgress(null);
      }
    },
  );

  const pickFile = useAction(async () => {
    // Phones report many different types for a CSV file, so the server judges it by its content.
    const document = await pickDocument('*/*');
    if (!document) return;
    const activeWarehouses = (await listWarehouses(database)).filter((warehouse) => warehouse.active);
    const warehouseId = activeWarehouses.length === 1 ? activeWarehouses[0]?.id : undefined;
    await readFile.run(document, { warehouseId }, 'columns');
  });

  const apply = useAction(async (id: string) =>
    setState({ step: 'done', result: await applyImport({ id }) }),
  );
  return { state, setState, uploadProgress, pickFile, readFile, apply };
}
