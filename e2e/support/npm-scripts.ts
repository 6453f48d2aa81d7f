import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export type ServerScript = 'start' | 'admin';

const projectRoot = new URL('../../', import.meta.url);
const { scripts } = JSON.parse(readFileSync(new URL('package.json', projectRoot), 'utf8'));

function resolveArgument(argument: string): string {
  if (argument === 'tsx') return import.meta.resolve('tsx');
  return argument.endsWith('.ts') ? fileURLToPath(new URL(argument, projectRoot)) : argument;
}

/** The arguments that `script` passes to `node`, with absolute paths for any working directory. */
export function getNodeArguments(script: ServerScript): string[] {
  const [, ...nodeArguments] = scripts[script].split(' ');
  return nodeArguments.map(resolveArgument);
}
