import type { CommandName, InputOf } from '@fsc/domain/commands/registry';
import { runCommand } from '@fsc/server/commands/runner';
import type { Services } from '@fsc/server/services';
import { sampleUser, type Username } from './accounts';

/** Runs a real command as a sample user, and fails unless it applies. */
export async function act<Name extends CommandName>(
  services: Services,
  username: Username,
  name: Name,
  input: InputOf<Name>,
): Promise<void> {
  const answer = await runCommand(services, sampleUser(username), { name, input });
  if (answer.outcome !== 'applied') {
    throw new Error(`The sample's ${name} did not apply: ${JSON.stringify(answer)}`);
  }
}
