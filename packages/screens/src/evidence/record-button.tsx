import { evidenceLimits } from '@fsc/domain/evidence/limits';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Video from 'lucide-react-native/icons/video';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Button } from '../kit/button';
import { Text } from '../kit/text';
import { formatSeconds } from './measures';

function Elapsed(): ReactNode {
  const [seconds, setSeconds] = useState(0);
  const limit = evidenceLimits.videoSeconds;

  useEffect(() => {
    const startedAt = performance.now();
    const timer = setInterval(() => setSeconds((performance.now() - startedAt) / 1000), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Text role="timer" kind="strong" colour="danger" centred>
      Recording {formatSeconds(Math.min(seconds, limit))} of {formatSeconds(limit)}
    </Text>
  );
}

interface Props {
  /** Aborting it stops the recording that is under way. */
  recording: AbortController | undefined;
  disabled: boolean;
  onStart: () => void;
}

export function RecordButton({ recording, disabled, onStart }: Props): ReactNode {
  // A phone call or Back ends the clip and keeps it, before the system takes the camera away.
  useEffect(() => {
    const leaving = AppState.addEventListener('change', () => recording?.abort());
    return () => {
      leaving.remove();
      recording?.abort();
    };
  }, [recording]);

  if (!recording) {
    return <Button label="Record" look="main" icon={Video} disabled={disabled} onPress={onStart} />;
  }
  return (
    <>
      <Elapsed />
      <Button
        label="Stop and save"
        look="main"
        tone="danger"
        icon={CircleStop}
        onPress={() => recording.abort()}
      />
    </>
  );
}
