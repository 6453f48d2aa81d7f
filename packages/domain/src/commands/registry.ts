import * as all from './all';
import type { Command } from './command';

/** A command's name is the name it is exported under, from a module listed in `all.ts`. */
export type CommandName = keyof typeof all;

export type InputOf<Name extends CommandName> =
  (typeof all)[Name] extends Command<infer Input> ? Input : never;

export const commands: Record<CommandName, Command> = { ...all };

export function isCommandName(name: string): name is CommandName {
  return Object.hasOwn(commands, name);
}
