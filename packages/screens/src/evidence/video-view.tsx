import { evidenceTitle, type Evidence } from '@fsc/domain/evidence/evidence';
import { useState, type ReactNode } from 'react';
import { useDevice } from '../device/context';
import { Button } from '../kit/button';
import { Loading } from '../kit/states';
import { NotShown } from './not-shown';
import { useOriginal } from './use-original';

function Playback({ item, onRetry }: { item: Evidence; onRetry: () => void }): ReactNode {
  const { Player } = useDevice().media;
  const uri = useOriginal(item);
  const [hasFailed, setFailed] = useState(false);

  if (uri === undefined) return <Loading />;
  if (uri === null || hasFailed) {
    return (
      <>
        <NotShown item={item} />
        <Button label="Try again" onPress={onRetry} />
      </>
    );
  }
  return <Player uri={uri} label={evidenceTitle(item)} onError={() => setFailed(true)} />;
}

/** Each try gets a new link, since one can expire while the video is paused. */
export function VideoView({ item }: { item: Evidence }): ReactNode {
  const [tries, setTries] = useState(0);
  return <Playback key={tries} item={item} onRetry={() => setTries(tries + 1)} />;
}
