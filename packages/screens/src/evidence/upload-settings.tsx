import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { report } from '../forms/report';
import { Choice } from '../kit/choice';
import { Cell, Group } from '../kit/group';
import { useSession } from '../session/context';

const TITLE = 'Send videos';
const options = [
  { value: false, label: 'On any connection' },
  { value: true, label: 'On Wi-Fi only' },
];

export function UploadSettings(): ReactNode {
  const { media } = useSession();
  return (
    <Group title={TITLE} note="Photos and all other work are sent on any connection.">
      <Cell>
        <Choice
          label={TITLE}
          options={options}
          value={useAtomValue(media.videosWaitForWifi)}
          onChange={(shouldWait) => void report(media.setVideosWaitForWifi(shouldWait))}
        />
      </Cell>
    </Group>
  );
}
