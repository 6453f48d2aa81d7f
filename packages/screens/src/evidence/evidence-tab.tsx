import { brokenCountLimit, evidenceLimits } from '@fsc/domain/evidence/limits';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useComplaint, useMay } from '../complaint/context';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Column } from '../kit/layout';
import { EmptyState } from '../kit/states';
import { Detail } from '../kit/text';
import { EvidenceGrid } from './evidence-grid';

function AddButton(): ReactNode {
  const { id, evidence } = useComplaint();
  const limit = brokenCountLimit(evidence.length);
  if (!useMay()) return null;
  if (limit) return <Banner text={`${limit.detail}. Delete one to add another.`} />;
  return (
    <Button
      label="Add photo or video"
      icon={Camera}
      onPress={() => router.push(`/complaints/${id}/capture`)}
    />
  );
}

export function EvidenceTab(): ReactNode {
  const { evidence } = useComplaint();

  if (evidence.length === 0) {
    const text = 'Photos and videos of the defect, the repair and the site go here.';
    return (
      <EmptyState icon={Camera} title="No evidence yet" text={text}>
        <AddButton />
      </EmptyState>
    );
  }
  return (
    <Column gap="l">
      <AddButton />
      <EvidenceGrid items={evidence.toReversed()} />
      <Detail centred>
        {evidence.length} of up to {evidenceLimits.itemsPerComplaint} photos and videos
      </Detail>
    </Column>
  );
}
