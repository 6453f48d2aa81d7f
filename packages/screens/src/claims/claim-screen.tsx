import { claimStatusLabels } from '@fsc/domain/claims/claim';
import { claimGapLabels, claimGaps } from '@fsc/domain/claims/gaps';
import { packNameOf, type ClaimCard } from '@fsc/domain/claims/queue';
import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { ChoiceField, Fields, TextField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { report } from '../forms/report';
import { useDraftedForm } from '../forms/use-drafted-form';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { optionsFrom } from '../kit/choice';
import { Cell, Fact, Group, Row } from '../kit/group';
import { showToast } from '../kit/show-toast';
import { useSession } from '../session/context';
import { NotReadYet } from '../session/not-read-yet';
import { useServerRead } from '../session/use-server-read';
import { Screen } from '../shell/screen';
import { useNavigateIfFocused } from '../shell/use-navigate-if-focused';
import { useTimes } from '../time/use-times';
import { useDownload } from '../transfers/use-download';

const TITLE = 'Warranty claim';

const whereabouts = [
  { value: false, label: 'With us' },
  { value: true, label: 'Sent back' },
];

function SwapSection({ claim }: { claim: ClaimCard }): ReactNode {
  const { date } = useTimes();
  const download = useDownload();
  const complaint = useServerRead<ComplaintDocument>(`/api/complaints/${claim.complaintId}`).data;
  const lacks = complaint ? claimGaps(complaint).map((gap) => claimGapLabels[gap]) : [];

  return (
    <Group title={`${claim.manufacturer} · ${claim.modelName}`}>
      <Fact label="Failed serial" value={claim.oldSerial} />
      <Fact label="New serial" value={claim.newSerial} />
      <Fact label="Swapped" value={date(claim.swappedAt)} />
      <Row
        title="Open the complaint"
        onPress={() => router.push(`/complaints/${claim.complaintId}`)}
      />
      <Cell>
        {lacks.length > 0 && <Banner text={`The pack lacks ${lacks.join(', ').toLowerCase()}.`} />}
        <Button
          label="Download claim pack"
          icon={Download}
          onPress={() => report(download(`/api/claims/${claim.id}/pack.zip`, packNameOf(claim)))}
        />
      </Cell>
    </Group>
  );
}

function ClaimForm({ claim }: { claim: ClaimCard }): ReactNode {
  const { id, complaintId, status, reference, unitReturned, note } = claim;
  const { send } = useSession();
  const navigateIfFocused = useNavigateIfFocused();
  const form = useDraftedForm({
    draft: `updateClaim/${id}`,
    defaults: { status, unitReturned, reference: reference ?? '', note: note ?? '' },
    // Only what was changed here, so that a colleague's edit of another field stands.
    send: (_values, edits) => send('updateClaim', { ...edits, id, complaintId }),
    onSaved() {
      showToast('success', 'Claim saved');
      navigateIfFocused(() => router.dismissTo('/claims'));
    },
  });

  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={`${claim.ticketNo} · ${claim.customerName}`}
      back="phone"
      saveLabel="Save claim"
    >
      <SwapSection claim={claim} />
      <Fields title="With the manufacturer">
        <ChoiceField name="status" label="Claim status" options={optionsFrom(claimStatusLabels)} />
        <TextField name="reference" label="Manufacturer’s reference" autoCorrect={false} />
        <ChoiceField name="unitReturned" label="Failed unit" options={whereabouts} />
        <TextField name="note" label="Note" hint="Optional. It stays out of the pack." multiline />
      </Fields>
    </FormScreen>
  );
}

export function ClaimScreen(): ReactNode {
  const { claimId } = useLocalSearchParams<{ claimId: string }>();
  const read = useServerRead<ClaimCard>(`/api/claims/${encodeURIComponent(claimId)}`);
  if (read.data) return <ClaimForm key={claimId} claim={read.data} />;
  return (
    <Screen title={TITLE} back="phone">
      <NotReadYet read={read} />
    </Screen>
  );
}
