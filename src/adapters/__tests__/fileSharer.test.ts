import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createFileSharer } from '../fileSharer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileSharer = createFileSharer();
const pdfRequest = {
  baseName: 'report',
  html: '<p>1</p>',
  page: { width: 595, height: 842, margin: 36 },
};

function shareCsv(text) {
  return fileSharer.shareTextFile({ baseName: 'log', type: 'csv', text });
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  printToFileAsync.mockImplementation(async () => {
    const file = new File(Paths.cache, 'random-name.pdf');
    file.write('%PDF');
    return { uri: file.uri };
  });
});

it('shares a text file with a matching extension, mimeType and UTI', async () => {
  await shareCsv('a,b');

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/log\.csv$/), {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});

it('replaces the content of an earlier file with the same name', async () => {
  await shareCsv('a longer first text');

  await shareCsv('größe');

  expect(await getSharedFile().text()).toBe('größe');
});

it('passes the page size and margins to expo-print', async () => {
  await fileSharer.sharePdf(pdfRequest);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>1</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

it('shares the printed file under baseName', async () => {
  await fileSharer.sharePdf(pdfRequest);

  expect(getSharedFile().name).toBe('report.pdf');
  expect(await getSharedFile().text()).toBe('%PDF');
});

it('rejects without sharing when printing fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('Print failure'));

  await expect(fileSharer.sharePdf(pdfRequest)).rejects.toThrow('Print failure');

  expect(shareAsync).not.toHaveBeenCalled();
});

it('keeps a shared file until deleteTemporaryFiles', async () => {
  await shareCsv('a,b');
  expect(getSharedFile().exists).toBe(true);

  await fileSharer.deleteTemporaryFiles();

  expect(getSharedFile().exists).toBe(false);
});
