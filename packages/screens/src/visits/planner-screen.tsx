import { isDay } from '@fsc/domain/input/fields';
import { instantOfWallTime, wallTimeOf } from '@fsc/domain/time/calendar';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { captionOf, useComplaint } from '../complaint/context';
import { Fields, TextField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useCommandForm } from '../forms/use-command-form';
import type { Values } from '../forms/use-form';
import { useNewId } from '../forms/use-new-id';
import { SiteSections } from '../overview/site-sections';
import { useOrganisation } from '../session/state';
import { VisitHistory } from './visit-history';
import { dayAndClock, WhenFields } from './when-fields';

/** Plans a visit or, with a `visitId` in its address, moves that one. */
export function PlannerScreen(): ReactNode {
  const complaint = useComplaint();
  const { timeZone } = useOrganisation();
  const { visitId } = useLocalSearchParams<{ visitId?: string }>();
  const newId = useNewId();
  const visit = complaint.visits.find(({ id }) => id === visitId);

  function toValues({ plannedAt, nextAction = complaint.nextAction }: Values): Values {
    return {
      ...dayAndClock(plannedAt && wallTimeOf(plannedAt, timeZone)),
      nextAction: nextAction ?? '',
    };
  }

  const form = useCommandForm(visitId ? 'moveVisit' : 'planVisit', {
    defaults: toValues({ plannedAt: visit?.plannedAt }),
    toValues,
    toInput: ({ day, clock }, { nextAction }) => ({
      id: visitId ?? newId,
      complaintId: complaint.id,
      plannedAt: isDay(day) && clock ? instantOfWallTime(`${day}T${clock}`, timeZone) : '',
      nextAction,
    }),
  });

  return (
    <FormScreen
      form={form}
      title={visitId ? 'Move visit' : 'Plan a visit'}
      subtitle={captionOf(complaint)}
      saveLabel="Save visit"
    >
      <Fields>
        <WhenFields />
        <TextField name="nextAction" label="Next step" hint="Optional. What to do or bring." />
      </Fields>
      <SiteSections />
      <VisitHistory />
    </FormScreen>
  );
}
