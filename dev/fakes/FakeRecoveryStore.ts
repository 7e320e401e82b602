import type { RecoveryStore } from '../../src/services/RecoveryStore';

export interface FakeRecoveryStore extends RecoveryStore {
  textsByMonth: Map<string, string>;
}

export function createFakeRecoveryStore(): FakeRecoveryStore {
  const textsByMonth = new Map<string, string>();
  return {
    textsByMonth,
    listMonths: async () => [...textsByMonth.keys()],
    async readMonth(month) {
      const text = textsByMonth.get(month);
      if (text === undefined) {
        throw new Error(`The snapshot has no month "${month}"`);
      }
      return text;
    },
    async writeMonth(month, text) {
      textsByMonth.set(month, text);
    },
    async deleteMonth(month) {
      textsByMonth.delete(month);
    },
    deleteSnapshot: async () => textsByMonth.clear(),
  };
}
