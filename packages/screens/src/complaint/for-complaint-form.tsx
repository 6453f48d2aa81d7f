import { ticketLabel } from '@fsc/domain/complaints/complaint';
import { memo, useDeferredValue, useState, type ComponentType, type ReactNode } from 'react';
import { RefusedScreen } from '../shell/refused-screen';
import { ComplaintContext, useComplaint, useMay, type Rule } from './context';
import { forComplaint } from './for-complaint';

/**
 * Makes a route of a form that refuses before anything is typed, if saving would be refused.
 * Once open it stays open, so that a change made elsewhere never takes away what is being typed.
 */
export function forComplaintForm(Form: ComponentType, rule?: Rule): ComponentType {
  const MemoizedForm = memo(Form);

  return forComplaint(function GuardedForm(): ReactNode {
    // Saving changes the complaint and closes the form. Deferring skips that last render.
    const complaint = useDeferredValue(useComplaint());
    const isAllowed = useMay(rule);
    const [wasAllowed] = useState(isAllowed);
    if (isAllowed || wasAllowed) {
      return (
        <ComplaintContext value={complaint}>
          <MemoizedForm />
        </ComplaintContext>
      );
    }

    const why = complaint.status === 'Closed' ? 'complaint-closed' : 'not-permitted';
    return <RefusedScreen title={ticketLabel(complaint)} why={why} />;
  });
}
