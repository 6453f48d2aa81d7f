import type { Capture } from '@fsc/client/media/files';
import { File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { deviceFile } from './files';

/** The system's picker needs no permission, and copies what is chosen into the app's cache. */
export async function pickFromGallery(): Promise<Capture[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    preferredAssetRepresentationMode: Representation.Current,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(({ uri, duration: ms }) => ({
    file: deviceFile(new File(uri)),
    durationSeconds: ms ? ms / 1000 : undefined,
  }));
}
