import {useMutation, useQuery} from '@tanstack/react-query';
import {getLanguage} from '../i18n';
import {translateError} from '../i18n/errors';
import type {Schemas} from '../services/apiTypes';
import {
  downloadResults,
  fetchSeasons,
  startNextSeason,
} from '../services/seasons';
import {notifyError} from '../services/toast';
import {useDependencies} from './useDependencies';
import {useInvalidateAll} from './useInvalidateAll';

export type ExportableSeason = Pick<Schemas['Season'], 'id' | 'hijriYear'>;

export function useSeasons() {
  return useQuery({queryKey: ['seasons'], queryFn: fetchSeasons});
}

export function useStartNextSeason() {
  return useMutation({
    mutationFn: startNextSeason,
    onSettled: useInvalidateAll(),
  });
}

export function useExportResults() {
  const {fileService} = useDependencies();
  return useMutation({
    mutationFn: async ({id, hijriYear}: ExportableSeason) =>
      fileService.shareWorkbook({
        baseName: `qandil-results-${hijriYear}`,
        content: await downloadResults(id, getLanguage()),
      }),
    onError: error => notifyError(translateError(error)),
  });
}
