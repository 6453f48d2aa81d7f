import type { Downloads } from '@fsc/screens/device/downloads';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** The receiving app may read a file after the share sheet closes, so it stays until the next. */
export function replaceLastDownload(name: string): File {
  const folder = new Directory(Paths.cache, 'downloads');
  if (folder.exists) folder.delete();
  const file = new File(folder, name);
  file.create({ intermediates: true });
  return file;
}

export const downloads: Downloads = {
  async save({ name, mediaType, content }) {
    const file = replaceLastDownload(name);
    if (typeof content === 'string') await file.write(content);
    else await content.pipeTo(file.writableStream());
    await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
  },
};
