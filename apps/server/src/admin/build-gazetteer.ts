import { fileURLToPath } from 'node:url';
import type { Gazetteer } from '@fsc/domain/places/gazetteer';
import { Option, type Command } from 'commander';
import writeFileAtomic from 'write-file-atomic';
import { buildGazetteer } from '../places/build-gazetteer';
import { environment } from '../settings';
import { SetupError } from '../setup-error';

const BUNDLED = fileURLToPath(
  new URL('../../../../packages/screens/src/places/gazetteer.json', import.meta.url),
);

/** One place a line, so that it is easy to add to by hand and to compare. */
function print({ credit, addresses }: Gazetteer): string {
  const lines = addresses.map((place) => JSON.stringify(place)).join(',\n');
  return `{"credit":${JSON.stringify(credit)},"addresses":[\n${lines}\n]}\n`;
}

export function buildGazetteerSubcommand(program: Command): void {
  program
    .command('build-gazetteer')
    .description('list the towns that addresses are looked up in, from GeoNames')
    .argument('[country]', 'a two-letter code', environment().ORG_COUNTRY || 'IN')
    .argument('[areas...]', 'states or districts; the whole country when left out')
    .addOption(new Option('--out <file>', 'where to write it').default(BUNDLED, "the app's own"))
    .action(async (country: string, areas: string[], { out }: { out: string }) => {
      const gazetteer = await buildGazetteer(country, areas);
      await writeFileAtomic(out, print(gazetteer)).catch((error: NodeJS.ErrnoException) => {
        throw new SetupError(`Cannot write ${out} (${error.code}).`);
      });
      console.log(`Wrote ${gazetteer.addresses.length} towns to ${out}. Build the apps again.`);
    });
}
