/** A document that was signed before signatures had timestamps. */
export interface FileUpgradeRow {
  documentId: string;
  /** The revision that completed it then, or null if it was still open. */
  completeRevision: number | null;
  /** When to look at it next. Null once nothing is left to do. */
  dueAt: string | null;
}

declare module '../../../platform/storage/tables' {
  interface Tables {
    fileUpgrades: FileUpgradeRow;
  }
}
