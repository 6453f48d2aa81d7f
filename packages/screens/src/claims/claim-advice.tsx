import { isClaimable } from '@fsc/domain/claims/claim';
import { claimGapLabels, claimGaps, type ClaimGap } from '@fsc/domain/claims/gaps';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Gauge from 'lucide-react-native/icons/gauge';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useComplaint, useMay } from '../complaint/context';
import { Group, Row } from '../kit/group';
import type { Glyph } from '../kit/icon';

const remedies: Record<ClaimGap, { icon: Glyph; screen: string }> = {
  'defect-photo': { icon: Camera, screen: 'capture?tag=defect' },
  diagnosis: { icon: Stethoscope, screen: 'log?type=diagnosis' },
  reading: { icon: Gauge, screen: 'log?type=test' },
};

/** After a swap under warranty: what its claim would lack, while that can still be added. */
export function ClaimAdvice(): ReactNode {
  const complaint = useComplaint();
  const gaps = claimGaps(complaint);
  if (!useMay() || !complaint.replacements.some(isClaimable) || gaps.length === 0) return null;

  return (
    <Group
      title="The warranty claim still lacks"
      note="Best added before you leave the site. You can finish the job without."
    >
      {gaps.map((gap) => (
        <Row
          key={gap}
          title={claimGapLabels[gap]}
          icon={remedies[gap].icon}
          onPress={() => router.push(`/complaints/${complaint.id}/${remedies[gap].screen}`)}
        />
      ))}
    </Group>
  );
}
