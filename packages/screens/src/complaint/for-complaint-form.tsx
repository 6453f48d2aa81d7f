import { ticketLabel } from '@fsc/domain/complaints/complaint';
import { useState, type ComponentType, type ReactNode } from 'react';
import { RefusedScreen } from '../shell/refused-screen';
import { useComplaint, useMay, type Rule } from './context';
import { forComplaint } from './for-complaint';

/**
 * Makes a route of a form that refuses before anything is typed, if saving would be refused.
 * Once open it stays open, so that a change made elsewhere never takes away what is being typed.
 */
export function forComplaintForm(Form: ComponentType, rule?: Rule): ComponentType {
  return forComplaint(function GuardedForm(): ReactNode {
    const complaint = useComplaint();
    const isAllowed = useMay(rule);
    const [wasAllowed] = useState(isAllowed);
    if (isAllowed || wasAllowed) return <Form />;

    const why = complaint.status === 'Closed' ? 'complaint-closed' : 'not-permitted';
    return <RefusedScreen title={ticketLabel(complaint)} why={why} />;
  });
}
