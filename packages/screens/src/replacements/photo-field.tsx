import type { ComplaintFile } from '@fsc/domain/complaints/document';
import { isStanding, replacementPhotos } from '@fsc/domain/replacements/replacement';
import { xor } from 'es-toolkit';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { EvidenceGrid } from '../evidence/evidence-grid';
import { useField } from '../forms/use-field';
import { Button } from '../kit/button';
import { Labelled } from '../kit/labelled';
import { Column } from '../kit/layout';

/** A photo that no other swap cites starts out attached, so one just taken needs no extra tap. */
export function attachedPhotoIds(complaint: ComplaintFile, toggledIds: string[]): string[] {
  const cited = complaint.replacements.filter(isStanding).flatMap((swap) => swap.evidenceIds);
  return replacementPhotos(complaint)
    .map(({ id }) => id)
    .filter((id) => cited.includes(id) === toggledIds.includes(id));
}

/** Keeps the photos that were tapped as `toggledIds`, and shows refusals of `evidenceIds`. */
export function PhotoField({ complaint }: { complaint: ComplaintFile }): ReactNode {
  const { value: toggledIds = [], onChange } = useField<string[]>('toggledIds');
  const { error } = useField('evidenceIds');
  const photos = replacementPhotos(complaint);
  const attachedIds = attachedPhotoIds(complaint, toggledIds);

  return (
    <Labelled
      label="Replacement photo"
      hint="Show the new unit with its serial label."
      error={attachedIds.length === 0 ? error : undefined}
    >
      <Column gap="s">
        {photos.length > 0 && (
          <EvidenceGrid
            items={photos}
            selectedIds={attachedIds}
            onToggle={(id) => onChange(xor(toggledIds, [id]))}
          />
        )}
        <Button
          label={photos.length > 0 ? 'Take another photo' : 'Take replacement photo'}
          icon={Camera}
          onPress={() => router.push(`/complaints/${complaint.id}/capture?tag=replacement`)}
        />
      </Column>
    </Labelled>
  );
}
