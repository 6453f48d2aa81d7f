import { evidenceTitle, type Evidence } from '@fsc/domain/evidence/evidence';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Input } from '../kit/input';
import { Labelled } from '../kit/labelled';
import { Sheet } from '../kit/sheet';
import { Text } from '../kit/text';
import { useSession } from '../session/context';

const REASON = 'Reason (optional)';

export function DeleteButton({ item }: { item: Evidence }): ReactNode {
  const { submit } = useSession();
  const [isAsking, setAsking] = useState(false);
  const [reason, setReason] = useState('');
  const [problem, setProblem] = useState<string>();

  async function confirm(): Promise<void> {
    const { id, complaintId } = item;
    setProblem((await submit('deleteEvidence', { id, complaintId, reason }))?.detail);
  }

  return (
    <>
      <Button label="Delete" tone="danger" icon={Trash} onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet
          title={`Delete this ${evidenceTitle(item).toLowerCase()}?`}
          onClose={() => setAsking(false)}
        >
          <Text>The file is removed. The audit timeline keeps its hash and who deleted it.</Text>
          <Labelled label={REASON}>
            <Input label={REASON} value={reason} onChangeText={setReason} />
          </Labelled>
          {problem ? <Banner tone="danger" text={problem} /> : null}
          <Button label="Delete for good" look="main" tone="danger" onPress={confirm} />
        </Sheet>
      )}
    </>
  );
}
