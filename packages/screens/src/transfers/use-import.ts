import { isRefusal, refuse, type Refusal } from '@fsc/domain/refusals';
import type { ImportKind } from '@fsc/domain/transfers/kinds';
import { importLimits } from '@fsc/domain/transfers/limits';
import type { ImportOptions } from '@fsc/domain/transfers/options';
import type { ImportReport, Progress } from '@fsc/domain/transfers/report';
import { useState } from 'react';
import { useDevice } from '../device/context';
import { useSession } from '../session/context';
import { sendImport } from './send-import';

/** Read once, so that what is imported is what was checked, even if the file is edited meanwhile. */
interface ChosenFile {
  name: string;
  bytes: ArrayBuffer;
}

interface State {
  file?: ChosenFile;
  options: ImportOptions;
  report?: ImportReport;
  /** True when the report is a dry run of the file with these very options. */
  isChecked?: boolean;
  progress?: Progress;
  refusal?: Refusal;
}

export interface ImportFlow extends State {
  /** A corrected file takes the answers that were given for the last one. */
  chooseFile: (answers?: ImportOptions) => Promise<void>;
  answer: (answers: ImportOptions) => void;
  check: () => Promise<void>;
  save: () => Promise<void>;
}

const STARTING: Progress = { stage: 'reading', done: 0, total: null };

/** Choose a file, answer what it leaves open, see its dry run, and save it. */
export function useImport(kind: ImportKind): ImportFlow {
  const { platform, pickSpreadsheet } = useDevice();
  const { api, sync } = useSession();
  const [state, setState] = useState<State>({ options: {} });

  function update(changes: Partial<State>): void {
    setState((current) => ({ ...current, ...changes }));
  }

  async function send(file: ChosenFile | undefined, options: ImportOptions): Promise<void> {
    if (!file) return;
    update({ progress: STARTING, refusal: undefined, isChecked: false });
    const onProgress = (progress: Progress): void => update({ progress });
    const result = await sendImport(platform, api, {
      kind,
      bytes: file.bytes,
      options,
      onProgress,
    });

    if (isRefusal(result)) return update({ progress: undefined, refusal: result });
    update({ progress: undefined, report: result, isChecked: true });
    if (result.saved) void sync();
  }

  async function chooseFile(options: ImportOptions = {}): Promise<void> {
    const picked = await pickSpreadsheet();
    if (!picked) return;
    if (picked.sizeBytes > importLimits.fileBytes) {
      return setState({ options: {}, refusal: refuse('import-too-large') });
    }

    const bytes = await picked.read().catch(() => undefined);
    if (!bytes) return setState({ options: {}, refusal: refuse('unreadable-file') });
    const file = { name: picked.name, bytes };
    setState({ file, options });
    await send(file, { ...options, dryRun: true });
  }

  return {
    ...state,
    chooseFile,
    answer: (answers) => update({ options: { ...state.options, ...answers }, isChecked: false }),
    check: () => send(state.file, { ...state.options, dryRun: true }),
    save: () => send(state.file, state.options),
  };
}
