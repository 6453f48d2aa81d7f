import type { Capture } from '@fsc/client/media/files';
import { evidenceTagLabels, evidenceTags, type Evidence } from '@fsc/domain/evidence/evidence';
import { brokenCountLimit } from '@fsc/domain/evidence/limits';
import { clamp } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { captionOf, useComplaint } from '../complaint/context';
import { useDevice } from '../device/context';
import type { CameraControls, CameraStatus } from '../device/media';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { CameraFrame } from '../kit/camera-frame';
import { Choice } from '../kit/choice';
import { Column, Inline } from '../kit/layout';
import { EmptyState } from '../kit/states';
import { useIsShort } from '../kit/theme';
import { Screen } from '../shell/screen';
import { RecordButton } from './record-button';
import { useLatestPosition } from './use-latest-position';
import { useSaving } from './use-saving';

const TITLE = 'Add evidence';
/** The title, the tags and the buttons. The picture gets the rest of the window. */
const AROUND_THE_PICTURE = 420;
const tags = evidenceTags.map((value) => ({ value, label: evidenceTagLabels[value] }));
const modes = [
  { value: 'photo', label: 'Photo' },
  { value: 'video', label: 'Video' },
] as const;

function OpenCamera(): ReactNode {
  const complaint = useComplaint();
  const { Viewfinder, pickFromGallery } = useDevice().media;
  const params = useLocalSearchParams<{ tag?: string }>();
  const [tag, setTag] = useState(evidenceTags.find((each) => each === params.tag) ?? 'defect');
  const [mode, setMode] = useState<Evidence['kind']>('photo');
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [recording, setRecording] = useState<AbortController>();
  const camera = useRef<CameraControls>(null);
  const { save, fail, problem, unsaved } = useSaving();
  const height = clamp(useWindowDimensions().height - AROUND_THE_PICTURE, 200, 546);
  const isShort = useIsShort();
  const isReady = status === 'ready';
  const position = useLatestPosition(isReady);
  const facts = { complaintId: complaint.id, tag };

  async function saveTaken(taking: Promise<Capture> | undefined): Promise<void> {
    await taking?.then(
      (capture) => save([{ ...capture, ...facts, ...position.current, source: 'camera' }]),
      () => fail('Not saved: the camera failed. Check that the storage is not full, and try again'),
    );
  }

  function record(): void {
    const stop = new AbortController();
    setRecording(stop);
    void saveTaken(camera.current?.record(stop.signal)).finally(() => setRecording(undefined));
  }

  function pick(): Promise<void> {
    return pickFromGallery().then(
      (picked) => save(picked.map((capture) => ({ ...capture, ...facts, source: 'gallery' }))),
      () => fail('The gallery could not give that file. Try another'),
    );
  }

  const footer = (
    <>
      {problem ? <Banner tone="danger" text={problem} /> : null}
      {unsaved.length > 0 && <Button label="Try saving again" onPress={() => save(unsaved)} />}
      {!recording && (
        <Inline>
          <Column grow>
            <Choice label="Kind" options={modes} value={mode} onChange={setMode} />
          </Column>
          <Button label="Gallery" icon={Images} iconOnly={isShort} onPress={pick} />
        </Inline>
      )}
      {mode === 'video' ? (
        <RecordButton recording={recording} disabled={!isReady} onStart={record} />
      ) : (
        <Button
          label="Shutter"
          look="main"
          icon={Camera}
          disabled={!isReady}
          onPress={() => saveTaken(camera.current?.takePhoto())}
        />
      )}
    </>
  );

  return (
    <Screen title={TITLE} subtitle={captionOf(complaint)} footer={footer}>
      <Column>
        <CameraFrame
          status={status}
          minHeight={height}
          instead="pick from the gallery"
          camera={<Viewfinder ref={camera} mode={mode} onStatus={setStatus} />}
        />
        {!recording && <Choice label="Tag" options={tags} value={tag} onChange={setTag} />}
      </Column>
    </Screen>
  );
}

/** Refuses before the camera opens, and not after a minute of filming. */
export function CaptureScreen(): ReactNode {
  const complaint = useComplaint();
  const [obstacle] = useState(brokenCountLimit(complaint.evidence.length));

  if (!obstacle) return <OpenCamera />;
  return (
    <Screen title={TITLE} subtitle={captionOf(complaint)}>
      <EmptyState icon={Camera} title={obstacle.detail} text="Delete one to add another." />
    </Screen>
  );
}
