/** A document that was signed before signatures had timestamps. */
export interface FileUpgradeRow {
  documentId: string;
  /** The revision that the timestamps are appended to. For an open document, null until they are. */
  formerRevision: number | null;
  /** When to look at it next. Null once nothing is left to do. */
  dueAt: string | null;
}

export interface LongTermTables {
  fileUpgrades: FileUpgradeRow;
}
