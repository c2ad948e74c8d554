import type { DocumentType } from '@/lib/api/generated';

export type DocumentSide = 'front' | 'back';

/** A My Number card's back shows the individual number, which the law forbids collecting. */
export const BACK_SIDE_RULES = {
  driver_license: 'required',
  my_number_card: 'refused',
  passport: 'optional',
  residence_card: 'required',
} as const satisfies Record<DocumentType, string>;

export const DOCUMENT_TYPES = Object.keys(BACK_SIDE_RULES) as DocumentType[];

/** Width over height: ISO/IEC 7810 ID-1 for the cards, and ID-3 for a passport's page. */
export function getDocumentAspectRatio(docType: DocumentType): number {
  return docType === 'passport' ? 125 / 88 : 85.6 / 53.98;
}
