import type { PickSpreadsheet } from '@fsc/screens/device/spreadsheets';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Any file may be picked, since Android's providers give CSV half a dozen different types. */
export const pickSpreadsheet: PickSpreadsheet = async () => {
  const { assets } = await getDocumentAsync();
  const asset = assets?.[0];
  if (!asset) return undefined;

  const file = new File(asset.uri);
  return { name: asset.name, sizeBytes: file.size, read: () => file.arrayBuffer() };
};
