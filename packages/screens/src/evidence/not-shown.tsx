import { mediaTypes, type Evidence } from '@fsc/domain/evidence/evidence';
import { refuse } from '@fsc/domain/refusals';
import { useAtomValue } from 'jotai';
import ImageOff from 'lucide-react-native/icons/image-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { EmptyState } from '../kit/states';
import { useSession } from '../session/context';
import { useIsOnline } from '../session/state';

/** Says why a photo or video cannot be shown, and what to do about it. */
export function NotShown({
  item: { id, kind, mediaType, uploadState },
}: {
  item: Evidence;
}): ReactNode {
  const isOnline = useIsOnline();
  const isHere = useAtomValue(useSession().media.uploads).some(({ input }) => input.id === id);

  if (!isHere && uploadState !== 'done') {
    const text = 'It is still on the device that took it, and arrives once that has a connection.';
    return <EmptyState icon={ImageOff} title={refuse(`${kind}-not-received`).detail} text={text} />;
  }
  if (!isHere && !isOnline) {
    const text = `Connect to see this ${kind}.`;
    return <EmptyState icon={WifiOff} title="Not saved on this device" text={text} />;
  }
  return (
    <EmptyState
      icon={ImageOff}
      title={`This ${mediaTypes[mediaType].extension.toUpperCase()} file cannot be shown here`}
      text={
        isHere ? 'It is saved, and is sent as it is.' : 'Download it to open it in another app.'
      }
    />
  );
}
