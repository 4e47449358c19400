import { t } from '@liftbar/i18n';
import { IMPORT_MAX_BYTES, Refusal } from '@liftbar/types';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ListFile } from '../ports';
import { useSignedIn } from '../session/hooks';

async function readBytes(file: ListFile) {
  try {
    if (file.size() <= IMPORT_MAX_BYTES) return await file.read();
  } catch {
    throw new Refusal('invalid', t('listImport.unreadable'));
  }
  throw new Refusal('too_large', t('importProblem.tooLarge'));
}

/** The server's verdict on each row, with the very bytes that it judged. */
export function useImportPreview(siteId: string, file: ListFile) {
  const { api } = useSignedIn();
  const { data, error, mutate } = useMutation({
    async mutationFn() {
      const bytes = await readBytes(file);
      const { rows } = await api.importMembers(siteId, bytes, { dryRun: true });
      return { bytes, rows };
    },
  });
  useEffect(() => mutate(), [mutate, siteId, file]);
  return { preview: data, error, retry: mutate };
}
