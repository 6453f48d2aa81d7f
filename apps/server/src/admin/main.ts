import { Command } from 'commander';
import { runEntryPoint } from '../setup-error';
import * as subcommands from './subcommands';

await runEntryPoint(async () => {
  const program = new Command('npm run admin --');
  for (const addSubcommand of Object.values(subcommands)) addSubcommand(program);
  await program.parseAsync();
});
