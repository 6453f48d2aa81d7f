import type { Pin } from '../customers/customer';
import type { Instant } from '../time/calendar';

export const evidenceTags = ['defect', 'repair', 'replacement', 'site'] as const;
export type EvidenceTag = (typeof evidenceTags)[number];

export const evidenceTagLabels: Record<EvidenceTag, string> = {
  defect: 'Defect',
  repair: 'Repair',
  replacement: 'Replacement',
  site: 'Site',
};

export const mediaTypes = {
  'image/jpeg': { kind: 'photo', extension: 'jpg' },
  'image/png': { kind: 'photo', extension: 'png' },
  'image/webp': { kind: 'photo', extension: 'webp' },
  'image/heic': { kind: 'photo', extension: 'heic' },
  'video/mp4': { kind: 'video', extension: 'mp4' },
  'video/quicktime': { kind: 'video', extension: 'mov' },
  'video/webm': { kind: 'video', extension: 'webm' },
} as const;

export type MediaType = keyof typeof mediaTypes;

export interface Evidence extends Pin {
  id: string;
  complaintId: string;
  uploaderId: string;
  kind: 'photo' | 'video';
  tag: EvidenceTag;
  source: 'camera' | 'gallery';
  mediaType: MediaType;
  objectKey: string;
  sha256: string;
  sizeBytes: number;
  durationSeconds: number | null;
  /** The server knows `queued` and `done`. The uploader's device shows the other two. */
  uploadState: 'queued' | 'uploading' | 'done' | 'failed';
  capturedAt: Instant;
  receivedAt: Instant;
}

/** "Repair photo". */
export function evidenceTitle({ tag, kind }: Pick<Evidence, 'tag' | 'kind'>): string {
  return `${evidenceTagLabels[tag]} ${kind}`;
}
