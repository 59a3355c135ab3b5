import {useMutation} from '@tanstack/react-query';
import {getLanguage} from '../i18n';
import {translateError} from '../i18n/errors';
import type {PickedFile} from '../platform/FileService';
import type {Schemas} from '../services/apiTypes';
import {
  detectRosterColumns,
  downloadRosterTemplate,
  importRoster,
  type ImportOptions,
} from '../services/roster';
import {notifyError} from '../services/toast';
import {useDependencies} from './useDependencies';
import {useInvalidateAll} from './useInvalidateAll';

/** A picked file, its columns, and the admin's choices so far. */
export type RosterDraft = {
  file: PickedFile;
  columns: Schemas['RosterColumn'][];
  options: ImportOptions;
};

/** The mutation resolves with null when the picker is cancelled. */
export function usePickRoster() {
  const {fileService} = useDependencies();
  return useMutation({
    mutationFn: async (): Promise<RosterDraft | null> => {
      const file = await fileService.pickSpreadsheet();
      if (!file) {
        return null;
      }
      const {columns, mapping} = await detectRosterColumns(file);
      return {file, columns, options: {mapping}};
    },
  });
}

export function usePreviewRoster() {
  return useMutation({
    mutationFn: ({file, options}: RosterDraft) =>
      importRoster(file, {...options, dryRun: true}),
  });
}

export function useImportRoster() {
  return useMutation({
    mutationFn: ({file, options}: RosterDraft) =>
      importRoster(file, {...options, dryRun: false}),
    onSettled: useInvalidateAll(),
  });
}

export function useShareRosterTemplate() {
  const {fileService} = useDependencies();
  return useMutation({
    mutationFn: async () =>
      fileService.shareWorkbook({
        baseName: 'qandil-roster',
        content: await downloadRosterTemplate(getLanguage()),
      }),
    onError: error => notifyError(translateError(error)),
  });
}
