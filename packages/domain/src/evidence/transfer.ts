import type { RecordRef } from '../commands/command';

/** The longest side of each copy that is made of a photo, in pixels. */
export const pictureSizes = { thumbnail: 400, report: 1280 } as const;
export type PictureSize = keyof typeof pictureSizes;

export interface UploadProgress {
  /** The byte that the next PUT starts at. */
  offset: number;
  /** The server has verified and stored the whole file. */
  done: boolean;
}

export interface UploadGrant extends UploadProgress {
  ticket: string;
}

/** A POST here gives a ticket, and a PUT takes bytes. */
export function uploadPath({ complaintId, id }: RecordRef): string {
  return `/api/complaints/${complaintId}/evidence/${id}/upload`;
}

export function evidencePath(id: string, part: PictureSize | 'original' | 'link'): string {
  return `/api/evidence/${id}/${part}`;
}

export function signaturePath(signOffId: string): string {
  return `/api/sign-offs/${signOffId}/signature`;
}
