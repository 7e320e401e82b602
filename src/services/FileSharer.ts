export type TextFileType = 'json' | 'csv' | 'md';

export interface TextFile {
  /** The file name without its extension. */
  baseName: string;
  type: TextFileType;
  text: string;
}

export interface PdfDocument {
  baseName: string;
  html: string;
  /** The page's size and margin in points. */
  page: { width: number; height: number; margin: number };
}

/** Hands files to the system's share sheet. A cancelled share resolves like a completed one. */
export interface FileSharer {
  shareTextFile(file: TextFile): Promise<void>;
  sharePdf(pdfDocument: PdfDocument): Promise<void>;
  /** Deletes the copies left by sharing, printing and picking files. A receiver may read late, so it runs at launch. */
  deleteTemporaryFiles(): Promise<void>;
}
