import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useAgencySession } from '@/context/SessionContext';
import { playSuccessHaptic } from '@/services/device/haptics';
import {
  fetchImport,
  fetchRecentImports,
  previewImport,
  runImport,
} from '@/services/imports.service';
import type { ImportDraft, ImportReport, ImportSummary } from '@/types/imports';

import { useExclusiveMutation } from './useExclusiveMutation';
import { useServerQuery } from './useServerQuery';
import { useSyncStatus } from './useSync';

const POLL_INTERVAL_MS = 1_000;

interface ImportRun {
  startImport: () => void;
  runningImportId: string | undefined;
  uploadFraction: number;
  report: ImportReport | undefined;
  error: Error | null;
}

export function useRecentImportsQuery(): UseQueryResult<ImportSummary[]> {
  return useServerQuery({ key: ['imports'], fetchData: ({ api }) => fetchRecentImports(api) });
}

export function useRefreshRecentImports(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['server', 'imports'] });
}

/** Repeats the dry run when `draft` changes, and keeps the previous report meanwhile. */
export function useImportPreviewQuery(draft: ImportDraft): UseQueryResult<ImportReport> {
  const session = useAgencySession();
  const isOffline = useSyncStatus((status) => status.isOffline);
  return useQuery({
    queryKey: ['importPreview', draft],
    queryFn: ({ signal }) => previewImport(session, draft, signal),
    enabled: !isOffline,
    placeholderData: keepPreviousData,
  });
}

/** Polls until the import has ended. It returns null until the server has read the file. */
export function useImportProgress(importId: string, isEnabled = true): ImportSummary | null {
  const { api } = useAgencySession();
  const query = useQuery({
    queryKey: ['importProgress', importId],
    queryFn: () => fetchImport(api, importId),
    enabled: isEnabled,
    refetchInterval: ({ state }) =>
      !state.data || state.data.status === 'running' ? POLL_INTERVAL_MS : false,
  });
  return isEnabled ? (query.data ?? null) : null;
}

export function useImportRun(draft: ImportDraft): ImportRun {
  const session = useAgencySession();
  const refreshRecentImports = useRefreshRecentImports();
  const [uploadFraction, setUploadFraction] = useState(0);
  const mutation = useExclusiveMutation({
    mutationFn: (importId: string) =>
      runImport(session, draft, { importId, onUploadProgress: setUploadFraction }),
    onMutate: () => setUploadFraction(0),
    onSuccess: () => playSuccessHaptic(),
    onSettled: refreshRecentImports,
  });

  return {
    startImport: () => mutation.runMutation(session.dependencies.generateId()),
    runningImportId: mutation.pendingVariables,
    uploadFraction,
    report: mutation.data,
    error: mutation.error,
  };
}
