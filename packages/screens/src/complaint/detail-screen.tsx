import { ticketLabel } from '@fsc/domain/complaints/complaint';
import { siteOf } from '@fsc/domain/complaints/document';
import { nextStepFor } from '@fsc/domain/complaints/next-step';
import { router, useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Inline } from '../kit/layout';
import { Tabs } from '../kit/tabs';
import { useUser } from '../session/state';
import { Screen } from '../shell/screen';
import { TransitionButtons } from '../status/transition-buttons';
import { DueBadge, PriorityBadge, StatusBadge } from './badges';
import { useComplaint } from './context';
import { NextStepButton } from './next-step-button';
import { complaintTabs } from './tabs';

const ComplaintTabs = memo(function ComplaintTabs({ selected }: { selected: string }): ReactNode {
  return (
    <Tabs tabs={complaintTabs} selected={selected} onSelect={(tab) => router.setParams({ tab })} />
  );
});

export function DetailScreen(): ReactNode {
  const complaint = useComplaint();
  const nextStep = nextStepFor(useUser(), complaint);
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const { key, Content } = complaintTabs.find((each) => each.key === tab) ?? complaintTabs[0];
  const isAtStep = nextStep === 'decideParts' && key === 'parts';

  return (
    <Screen
      title={ticketLabel(complaint)}
      subtitle={siteOf(complaint).customer.name}
      recordId={complaint.id}
      back="phone"
      actions={<TransitionButtons />}
      footer={nextStep && !isAtStep && <NextStepButton step={nextStep} />}
      scrollKey={key}
      header={
        <>
          <Inline wrap role="group" aria-label="Status">
            <StatusBadge status={complaint.status} />
            <PriorityBadge priority={complaint.priority} />
            <DueBadge complaint={complaint} />
          </Inline>
          <ComplaintTabs selected={key} />
        </>
      }
    >
      <Content />
    </Screen>
  );
}
