import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { listImports } from '../repositories/importRepository';
import { runImport, undoImport } from '../services/import';
import {
  type ImportChoices,
  type ImportFile,
  pickImportFile,
  previewImport,
} from '../services/importPreview';
import { useSession } from './appContext';
import { useLocalQuery } from './useLocalQuery';
import { useProgressMutation } from './useProgressMutation';
import { useSessionMutation } from './useSessionMutation';

export function useImports() {
  return useLocalQuery({
    queryKey: ['imports'],
    tableNames: ['imports', 'transactions'],
    load: ({ database }) => listImports(database),
  });
}

export function usePickImportFile() {
  return useSessionMutation(pickImportFile);
}

/**
 * Keeps the previous preview while changed `choices` are applied. A preview can hold 100,000 rows,
 * so it is not cached, compared or invalidated by writes; the import checks each row again.
 */
export function useImportPreview(file: ImportFile, choices: ImportChoices) {
  const session = useSession();
  const [progress, setProgress] = useState(0);
  const query = useQuery({
    queryKey: ['importPreview', file.id, choices],
    queryFn: ({ signal }) =>
      previewImport(session, { file, choices, signal, onProgress: setProgress }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  return { query, progress };
}

export function useRunImport() {
  return useProgressMutation(runImport);
}

export function useUndoImport() {
  return useProgressMutation(undoImport);
}
