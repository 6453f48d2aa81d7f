import { refusalOf } from '@fsc/client/http/api';
import { isRefusal, refuse, type Refusal } from '@fsc/domain/refusals';
import { useDevice } from '../device/context';
import { useSession } from '../session/context';
import { requestStream } from './request';

const UNSAFE_IN_FILE_NAME = /[^\p{L}\p{M}\p{N}._-]+/gu;

/**
 * Saves or shares an authenticated GET as a named file, and gives the refusal if it could not.
 * For a button: `onPress={() => report(download('/api/exports/parts.csv', 'parts.csv'))}`.
 */
export function useDownload(): (path: string, fileName: string) => Promise<Refusal | undefined> {
  const { platform, downloads } = useDevice();
  const { api } = useSession();

  return async (path, fileName) => {
    const reply = await requestStream(platform, api, path).catch(refusalOf);
    if (isRefusal(reply)) return reply;

    return downloads.save({ ...reply, name: fileName.replace(UNSAFE_IN_FILE_NAME, '-') }).then(
      () => undefined,
      () => refuse('download-failed'),
    );
  };
}
