import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CsvOptions } from '../csv-import/csvImport';
import { assertImportFits, type ImportCounts } from '../import-export/importEntries';
import type { SkippedRow } from '../import-export/parsedRows';
import { PullFailedError, useImportEntries } from '../import-export/useImportEntries';
import { useServices } from '../services/useServices';
import { useStores } from '../storage/useStores';
import { useAsyncAction } from '../ui/useAsyncAction';
import { runInTimeSlices } from '../utils/incrementalTask';
import { logError } from '../utils/logError';
import { getRefusalMessage } from './importMessages';
import { parseImportText, readFileText, type ParsedFile } from './readImportFile';

interface ImportSource {
  fileName: string;
  text: string;
  options: CsvOptions;
}

export interface PreviewStep extends ImportSource {
  name: 'preview';
  parsedFile: ParsedFile;
  /** The cause of a failed attempt to import the previewed entries. */
  errorMessage?: string;
}

export interface ResultStep extends ImportCounts {
  name: 'result';
  skippedRows: SkippedRow[];
}

export type ImportStep =
  | { name: 'start' }
  | { name: 'refusal'; message: string }
  | { name: 'reading' | 'importing'; progress: number }
  | PreviewStep
  | ResultStep;

export interface ImportFlow {
  step: ImportStep;
  pickFile: () => Promise<void>;
  /** Parses the previewed file again with `options`. */
  changeOptions: (preview: PreviewStep, options: CsvOptions) => Promise<void>;
  confirmImport: (preview: PreviewStep) => Promise<void>;
}

/** The steps from picking a file to the result. Only confirmImport writes. */
export function useImportFlow(): ImportFlow {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const { entryStore } = useStores();
  const importEntries = useImportEntries();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function showPreview(loadSource: () => Promise<ImportSource>): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    try {
      const { fileName, text, options } = await loadSource();
      const parsedFile = await runInTimeSlices(parseImportText(text, options, Date.now()), {
        signal,
        onProgress: (progress) => setStep({ name: 'reading', progress }),
      });
      await runInTimeSlices(assertImportFits(entryStore, parsedFile.entries), { signal });
      setStep({ name: 'preview', fileName, text, options, parsedFile });
    } catch (error) {
      const message = getRefusalMessage(error, t);
      if (message === null && !signal.aborted) {
        logError('Reading the import file failed', error);
      }
      setStep({ name: 'refusal', message: message ?? t('importExport.errors.readFailed') });
    }
  }

  const pickFile = useAsyncAction(async () => {
    const file = await filePicker.pickFile();
    if (file !== null) {
      setStep({ name: 'reading', progress: 0 });
      await showPreview(async () => ({
        fileName: file.name,
        text: await readFileText(file),
        options: {},
      }));
    }
  }, t('importExport.errors.readFailed'));

  const changeOptions = useAsyncAction((preview: PreviewStep, options: CsvOptions) =>
    showPreview(async () => ({ ...preview, options })),
  );

  const confirmImport = useAsyncAction(async (preview: PreviewStep) => {
    const { entries, skippedRows } = preview.parsedFile;
    setStep({ name: 'importing', progress: 0 });
    try {
      const counts = await importEntries(entries, (progress) =>
        setStep({ name: 'importing', progress }),
      );
      setStep({ name: 'result', ...counts, skippedRows });
    } catch (error) {
      logError('The import failed', error);
      const errorKey = error instanceof PullFailedError ? 'pullFailed' : 'writeFailed';
      const errorMessage = getRefusalMessage(error, t) ?? t(`importExport.errors.${errorKey}`);
      setStep({ ...preview, errorMessage });
    }
  });

  return { step, pickFile, changeOptions, confirmImport };
}
