// The part of expo-file-system that the app uses, on this machine's disk. It follows the library's
// types and documented errors, and leaves out the calls that would load a whole video.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

export const Paths = { cache: '', document: '' };
export const FileMode = { ReadOnly: 'r' };

class Entry {
  path: string;

  constructor(...parts: string[]) {
    this.path = path.join(...parts.map((part) => part.replace('file://', '')));
  }

  get uri() {
    return `file://${this.path}`;
  }

  get exists() {
    return fs.existsSync(this.path);
  }
}

export class Directory extends Entry {
  create = ({ intermediates, idempotent }) =>
    fs.mkdirSync(this.path, { recursive: intermediates && idempotent });
  list = () => fs.readdirSync(this.path).map((name) => ({ name }));
}

export class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }

  get parentDirectory() {
    return new Directory(path.dirname(this.path));
  }

  create = () => fs.writeFileSync(this.path, '', { flag: 'wx' });
  delete = () => fs.rmSync(this.path);
  write = (bytes: Uint8Array) => fs.promises.writeFile(this.path, bytes);
  digest = async () => createHash('sha256').update(fs.readFileSync(this.path)).digest('hex');

  async bytes() {
    if (!this.path.endsWith('.jpg')) throw new Error('Only a photo may be read whole');
    return fs.readFileSync(this.path);
  }

  async move(destination: File) {
    await fs.promises.rename(this.path, destination.path);
    this.path = destination.path;
  }

  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode);
    return {
      offset: 0,
      async readBytes(length: number) {
        const bytes = Buffer.alloc(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}
