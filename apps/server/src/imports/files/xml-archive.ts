import { importLimits } from '@fsc/domain/transfers/limits';
import { SaxesParser } from 'saxes';
import yauzl, { type Entry } from 'yauzl';
import { tooLarge } from './sheet';

export interface XmlElement {
  attributes: Record<string, string>;
  text: string;
  parent: string | undefined;
}

/** What to do as each element closes, by its name without a namespace prefix. */
type Handlers = Record<string, (element: XmlElement) => void>;

/** Streams one of the archive's XML files through the handlers. A file that is absent is empty. */
export type ReadXml = (path: string, handlers: Handlers) => Promise<void>;

// No spreadsheet comes near these.
const MOST_FILES = 5000;
const DEEPEST_NESTING = 50;
const LONGEST_ELEMENT = 1_000_000;

async function parseXml(chunks: AsyncIterable<string>, handlers: Handlers): Promise<void> {
  const parser = new SaxesParser({ xmlns: false, position: false });
  const handlerOf = new Map(Object.entries(handlers));
  const open: string[] = [];
  let text = '';
  let readSinceClose = 0;

  parser.on('opentag', ({ name }) => {
    text = '';
    open.push(name.slice(name.indexOf(':') + 1));
    if (open.length > DEEPEST_NESTING) throw new Error('The XML is nested too deeply');
  });
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('closetag', ({ attributes }) => {
    readSinceClose = 0;
    handlerOf.get(open.pop() ?? '')?.({ attributes, text, parent: open.at(-1) });
  });

  for await (const chunk of chunks) {
    readSinceClose += chunk.length;
    if (readSinceClose > LONGEST_ELEMENT) throw new Error('An XML element is too long');
    parser.write(chunk);
  }
  parser.close();
}

/** Opens a zip of XML files. yauzl fails a file that unpacks to more than its stated size. */
export async function openXmlArchive(file: Buffer): Promise<ReadXml> {
  const zip = await yauzl.fromBufferPromise(file);
  if (zip.entryCount > MOST_FILES) throw new Error('The archive holds too many files');

  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) entries.set(`/${entry.fileName}`, entry);

  let unpackedBytes = 0;
  return async (path, handlers) => {
    const entry = entries.get(path);
    if (!entry) return;
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > importLimits.unpackedBytes) throw tooLarge('250 MB once unpacked');

    const stream = await zip.openReadStreamPromise(entry);
    await parseXml(stream.setEncoding('utf8'), handlers);
  };
}
