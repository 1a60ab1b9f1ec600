export interface ArabicPassage {
  arabic: string;
  /** If set, a verse end with this number is drawn after the text. */
  ayah?: number;
}
