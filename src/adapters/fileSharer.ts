import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { FileSharer } from '../services/FileSharer';

const SHARE_DIRECTORY_NAME = 'Share';
/** expo-print and expo-document-picker write to the last two. */
const TEMPORARY_DIRECTORY_NAMES = [SHARE_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

const SHARE_OPTIONS = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  md: { mimeType: 'text/markdown', UTI: 'net.daringfireball.markdown' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

function prepareOutputFile(fileName: string): File {
  const outputDirectory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  outputDirectory.create({ idempotent: true });
  return new File(outputDirectory, fileName);
}

export function createFileSharer(): FileSharer {
  return {
    async shareTextFile({ baseName, type, text }) {
      const file = prepareOutputFile(`${baseName}.${type}`);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, SHARE_OPTIONS[type]);
    },

    async sharePdf({ baseName, html, page: { width, height, margin } }) {
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      const { uri } = await printToFileAsync({ html, width, height, margins });
      const file = prepareOutputFile(`${baseName}.pdf`);
      await new File(uri).move(file, { overwrite: true });
      await shareAsync(file.uri, SHARE_OPTIONS.pdf);
    },

    async deleteTemporaryFiles() {
      TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
        .filter((directory) => directory.exists)
        .forEach((directory) => directory.delete());
    },
  };
}
