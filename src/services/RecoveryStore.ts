/** A second copy of the log outside AsyncStorage, with one text per UTC month (yyyy-MM). */
export interface RecoveryStore {
  listMonths(): Promise<string[]>;
  /** Rejects if `month` is not stored. */
  readMonth(month: string): Promise<string>;
  /** An interrupted call never leaves a partial text. */
  writeMonth(month: string, text: string): Promise<void>;
  deleteMonth(month: string): Promise<void>;
  deleteSnapshot(): Promise<void>;
}
