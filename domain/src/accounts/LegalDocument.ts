/** Text that the app shows offline and that the functions serve as a public page. */
export interface LegalDocument {
  title: string;
  /** YYYY-MM-DD. */
  revisionDate: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}
