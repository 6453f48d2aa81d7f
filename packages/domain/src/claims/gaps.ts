import type { ComplaintFile } from '../complaints/document';

export const claimGapLabels = {
  'defect-photo': 'A photo of the defect',
  diagnosis: 'A diagnosis',
  reading: 'A test with a measured value',
} as const;

export type ClaimGap = keyof typeof claimGapLabels;

/** What a manufacturer will ask for that the complaint lacks. This is advice, and blocks nothing. */
export function claimGaps({
  evidence,
  workLogs,
}: Pick<ComplaintFile, 'evidence' | 'workLogs'>): ClaimGap[] {
  const hasPhoto = evidence.some(({ kind, tag }) => kind === 'photo' && tag === 'defect');
  const hasDiagnosis = workLogs.some(({ type }) => type === 'diagnosis');
  const hasReading = workLogs.some(({ value }) => value !== null);

  const gaps: ClaimGap[] = [];
  if (!hasPhoto) gaps.push('defect-photo');
  if (!hasDiagnosis) gaps.push('diagnosis');
  if (!hasReading) gaps.push('reading');
  return gaps;
}
