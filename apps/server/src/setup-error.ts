import { RefusalError } from '@fsc/domain/refusals';

/** Something that the operator must put right. Its message says what, and needs no stack trace. */
export class SetupError extends Error {}

/** Runs an entry point, ending the process with one sentence if its setup or input is wrong. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof SetupError || error instanceof RefusalError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}
