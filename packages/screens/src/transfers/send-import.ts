import { refusalOf, type Api } from '@fsc/client/http/api';
import type { Platform } from '@fsc/client/platform';
import { isRefusal, refuse, type Refusal } from '@fsc/domain/refusals';
import type { ImportKind } from '@fsc/domain/transfers/kinds';
import { importQuery, PROGRESS_TYPE, type ImportOptions } from '@fsc/domain/transfers/options';
import type { ImportReport, Progress, ProgressLine } from '@fsc/domain/transfers/report';
import { requestStream, type FileReply } from './request';

interface ImportCall {
  kind: ImportKind;
  bytes: ArrayBuffer;
  options: ImportOptions;
  onProgress: (progress: Progress) => void;
}

async function follow(
  { content }: FileReply,
  onProgress: ImportCall['onProgress'],
): Promise<ImportReport | Refusal> {
  const reader = content.pipeThrough(new TextDecoderStream()).getReader();
  let unfinished = '';

  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const [first = '', ...others] = chunk.value.split('\n');
    const lines = [unfinished + first, ...others];
    unfinished = lines.pop() ?? '';

    for (const text of lines) {
      const line: ProgressLine = JSON.parse(text);
      if ('report' in line) return line.report;
      if ('refusal' in line) return line.refusal;
      onProgress(line.progress);
    }
  }
  return refuse('import-interrupted');
}

export async function sendImport(
  platform: Platform,
  api: Api,
  { kind, bytes, options, onProgress }: ImportCall,
): Promise<ImportReport | Refusal> {
  const reply = await requestStream(platform, api, `/api/imports/${kind}?${importQuery(options)}`, {
    method: 'POST',
    headers: { accept: PROGRESS_TYPE, 'content-type': 'application/octet-stream' },
    body: bytes,
  }).catch(refusalOf);

  if (isRefusal(reply)) return reply;
  return follow(reply, onProgress).catch(() => refuse('import-interrupted'));
}
