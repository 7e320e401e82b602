import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileSharer, PdfDocument, TextFile } from '../../src/services/FileSharer';

export type SharedFile = TextFile | (PdfDocument & { type: 'pdf' });

export interface FakeFileSharer extends FileSharer {
  store: StoreApi<{ sharedFile: SharedFile | null }>;
}

export function createFakeFileSharer(): FakeFileSharer {
  const store: FakeFileSharer['store'] = createStore(() => ({
    sharedFile: null as SharedFile | null,
  }));
  return {
    store,
    shareTextFile: async (sharedFile) => store.setState({ sharedFile }),
    sharePdf: async (pdfDocument) =>
      store.setState({ sharedFile: { ...pdfDocument, type: 'pdf' } }),
    deleteTemporaryFiles: async () => store.setState({ sharedFile: null }),
  };
}
