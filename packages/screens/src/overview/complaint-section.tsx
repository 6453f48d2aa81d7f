import { mayManage } from '@fsc/domain/access/permissions';
import { categoryLabels } from '@fsc/domain/complaints/complaint';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { mayEdit } from '../complaint-form/edit-complaint-screen';
import { useComplaint, useMay, useNameOf } from '../complaint/context';
import { Banner } from '../kit/banner';
import { Cell, Fact, Group, Row } from '../kit/group';
import { Text } from '../kit/text';
import { useTimes } from '../time/use-times';

export function ComplaintSection(): ReactNode {
  const { id, category, description, nextAction, assigneeId, createdAt, dueAt, closedAt } =
    useComplaint();
  const nameOf = useNameOf();
  const { moment } = useTimes();
  const isEditable = useMay(mayEdit);
  const manages = useMay(mayManage);
  const open = (screen: string) => (): void => router.push(`/complaints/${id}/${screen}`);

  return (
    <>
      {closedAt ? (
        <Banner tone="neutral" icon={Lock} text={`Read-only. Closed: ${moment(closedAt)}`} />
      ) : null}
      <Group>
        <Cell gap="xs">
          <Text kind="strong">{categoryLabels[category]}</Text>
          <Text selectable>{description}</Text>
        </Cell>
        {nextAction ? <Fact label="Next step" value={nextAction} /> : null}
        <Fact label="Assignee" value={assigneeId ? nameOf(assigneeId) : 'Waiting for assignment'} />
        <Fact label="Logged" value={moment(createdAt)} />
        <Fact label="Due" value={moment(dueAt)} />
        {manages && (
          <Row
            title={assigneeId ? 'Reassign' : 'Assign'}
            icon={UserRoundPlus}
            colour="accent"
            onPress={open('assign')}
          />
        )}
        {isEditable && (
          <Row title="Edit complaint" icon={Pencil} colour="accent" onPress={open('edit')} />
        )}
        <Row title="Audit timeline" icon={ScrollText} onPress={open('timeline')} />
      </Group>
    </>
  );
}
