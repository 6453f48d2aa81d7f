import { supervises } from '@fsc/domain/access/permissions';
import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';
import { useComplaint, useMay } from '../complaint/context';
import { Row } from '../kit/group';

export function MoveComplaintRow(): ReactNode {
  const { id } = useComplaint();
  return (
    useMay(supervises) && (
      <Row
        title="Move to another unit"
        icon={ArrowRightLeft}
        colour="accent"
        onPress={() => router.push(`/complaints/${id}/move`)}
      />
    )
  );
}
