import { useState, type ReactNode } from 'react';
import { useComplaint } from '../complaint/context';
import { report } from '../forms/report';
import { Button } from '../kit/button';
import { Confirm } from '../kit/sheet';
import { useChangeStatus } from './use-change-status';

/** Closes the complaint, after a warning if some of its evidence has not arrived. */
export function CloseButton({ label }: { label: string }): ReactNode {
  const { evidence } = useComplaint();
  const changeStatus = useChangeStatus();
  const [isWarning, setWarning] = useState(false);
  const missing = evidence.filter(({ uploadState }) => uploadState !== 'done').length;
  const close = (): Promise<boolean> => report(changeStatus('Closed'));

  return (
    <>
      <Button label={label} onPress={missing > 0 ? () => setWarning(true) : close} />
      {isWarning && (
        <Confirm
          title="Some evidence has not arrived"
          text={`${missing} of ${evidence.length} photos and videos are still on a phone. They can finish uploading after you close.`}
          action="Close anyway"
          tone="accent"
          onConfirm={close}
          onClose={() => setWarning(false)}
        />
      )}
    </>
  );
}
