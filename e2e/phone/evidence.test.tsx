import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { files } from '../../apps/phone/src/media/files';
import { media } from '../../apps/phone/src/media/media';
import { expectText, launch, openTab, signIn, tap } from './actions';
import { standInDevice } from './device';
import { Paths } from './expo-file-system';

// The phone's real adapters run here, on stand-ins for the native libraries under them.
jest.mock('expo-file-system', () => require('./expo-file-system'));
jest.mock('expo-video', () => ({}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: { manipulate: () => mockImage },
}));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: `file://${mockTemporary('clip.mp4')}`, duration: 4000 }],
  }),
}));
jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {},
  Camera: (props) => <MockCamera {...props} />,
  useCameraDevice: () => ({ hasFlash: false }),
  useCameraPermission: () => ({ hasPermission: true }),
  useMicrophonePermission: () => ({ hasPermission: false }),
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({ filePath: mockTemporary('shot.jpg') }),
  }),
  useVideoOutput: () => ({}),
}));

let server, root, photo, video;

const mockImage = {
  renderAsync: async () => mockImage,
  saveAsync: async () => ({ uri: mockTemporary(`${Math.random()}.jpg`) }),
  release() {},
};

function mockTemporary(name: string) {
  fs.writeFileSync(`${Paths.cache}/${name}`, name.endsWith('.mp4') ? video : photo);
  return `${Paths.cache}/${name}`;
}

function MockCamera({ onStarted }) {
  useEffect(() => {
    const timer = setTimeout(() => onStarted());
    return () => clearTimeout(timer);
  }, [onStarted]);
  return null;
}

beforeEach(async () => {
  server = await outside.startServer();
  [photo, video] = [await outside.makePhoto(), await outside.makeVideo({ sizeBytes: 900_000 })];
  root = fs.mkdtempSync(`${tmpdir()}/field-service-phone-`);
  Paths.cache = fs.mkdtempSync(`${root}/cache`);
  Paths.document = fs.mkdtempSync(`${root}/documents`);
});
afterEach(async () => {
  await server.stop();
  fs.rmSync(root, { recursive: true });
});

test('case 6: queued media outlasts an emptied cache and a renamed documents folder', async () => {
  const device = standInDevice(server.url);
  const supervisor = await server.as('supervisor');
  const { id, ticketNo } = await supervisor.complaint(outside.complaintId('open'));
  const expectQueued = (count) =>
    waitFor(() => expect(screen.getAllByText('Queued')).toHaveLength(count));
  await launch({ ...device, media, platform: { ...device.platform, files } });
  await signIn('technician');
  await tap(new RegExp(ticketNo));
  await openTab('Evidence');

  device.platform.setNetwork({ connected: false });
  await tap('Add photo or video');
  await tap('Shutter');
  await expectQueued(1);
  await tap('Add photo or video');
  await tap('Gallery');
  await expectQueued(2);

  fs.rmSync(Paths.cache, { recursive: true });
  fs.mkdirSync(Paths.cache);
  fs.renameSync(Paths.document, `${root}/renamed`);
  Paths.document = `${root}/renamed`;
  device.platform.setNetwork({ connected: true });
  await expectText(/^All sent/);

  const done = (bytes) => ({
    uploadState: 'done',
    sha256: createHash('sha256').update(bytes).digest('hex'),
  });
  expect((await supervisor.complaint(id)).evidence).toMatchObject([
    { ...done(photo), source: 'camera' },
    { ...done(video), source: 'gallery', durationSeconds: 4 },
  ]);
  await tap(/^Defect photo/);
  await expectText(done(photo).sha256);
});
