import { Directory, File, Paths } from 'expo-file-system';
import type { RecoveryStore } from '../services/RecoveryStore';

const DIRECTORY_NAME = 'Recovery';
const TEMPORARY_FILE_NAME = 'incomplete.tmp';
const MONTH_FILE_PATTERN = /^(\d{4}-\d{2})\.json$/;

function getDirectory(): Directory {
  return new Directory(Paths.document, DIRECTORY_NAME);
}

function getMonthFile(month: string): File {
  return new File(getDirectory(), `${month}.json`);
}

export function createRecoveryStore(): RecoveryStore {
  return {
    async listMonths() {
      const directory = getDirectory();
      const files = directory.exists ? directory.list() : [];
      return files.flatMap(({ name }) => MONTH_FILE_PATTERN.exec(name)?.[1] ?? []);
    },

    readMonth: async (month) => getMonthFile(month).text(),

    async writeMonth(month, text) {
      const directory = getDirectory();
      directory.create({ idempotent: true });
      // File.write is not atomic, so the month's file is replaced only by a complete one.
      const temporaryFile = new File(directory, TEMPORARY_FILE_NAME);
      temporaryFile.write(text);
      await temporaryFile.move(getMonthFile(month), { overwrite: true });
    },

    deleteMonth: async (month) => getMonthFile(month).delete(),

    async deleteSnapshot() {
      const directory = getDirectory();
      if (directory.exists) {
        directory.delete();
      }
    },
  };
}
