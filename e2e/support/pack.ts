import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { TestServer } from './server';

/** Opens a claim pack as an outsider would, with stock tools. It is cleared up with the server. */
export function unpack(server: TestServer, zip: Buffer) {
  const cwd = mkdtempSync(path.join(server.services.settings.mediaDir, 'unpacked-'));
  writeFileSync(path.join(cwd, 'pack.zip'), zip);
  execFileSync('unzip', ['-q', 'pack.zip'], { cwd });

  const read = (name: string) => readFileSync(path.join(cwd, name));
  const [sums, chain, files] = String(read('README.txt')).match(/(^ {4}.*\n)+(?=\n(\d|If))/gm);
  function run(commands: string) {
    const { status, stdout } = spawnSync('sh', ['-c', commands], { cwd, encoding: 'utf8' });
    return { status, output: stdout.trim() };
  }

  return {
    read,
    /** The three checks, exactly as the pack's own README spells them. */
    checkSums: () => run(sums),
    checkChain: () => run(chain).output,
    checkFilesAreInChain: () => run(files).output,
  };
}
