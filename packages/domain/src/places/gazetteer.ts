import { fold } from '../search/fold';
import type { Geocoder, Place } from './geocoder';

/** The places of a service area. Each `formattedAddress` is a name and then what contains it. */
export interface Gazetteer {
  /** Whom the data must be credited to, wherever it is shown. */
  credit?: string;
  addresses: Place[];
}

const MOST_WORDS_IN_NAME = 6;
const LONGEST_ADDRESS = 500;

/** Evens out the usual ways of spelling one name: Saswad and Sāsvad, Road and Rd. */
function spellingOf(word: string): string {
  const folded = fold(word);
  if (folded === 'rd') return 'road';
  return folded.replaceAll('w', 'v');
}

/** "Jejuri Road" leads to Jejuri, and is somewhere else. */
const ROAD_WORDS = new Set(['road', 'street', 'highway', 'marg', 'bypass'].map(spellingOf));

/** The hyphen in "Mumbai-Pune Highway", which is one name and not two towns. */
const HYPHEN_IN_ROUTE = /-(?=\S+ (road|rd|highway)\b)/gi;

interface Word {
  spelling: string;
  /** Comes before a comma, or ends the address. */
  endsPart: boolean;
}

function wordsOf(address: string): Word[] {
  return address.split(/[,;\n]/).flatMap((part) => {
    const spellings = part
      .split(/[\s./()-]+/)
      .map(spellingOf)
      .filter(Boolean);
    return spellings.map((spelling, at) => ({ spelling, endsPart: at === spellings.length - 1 }));
  });
}

function keyOf(words: Word[]): string {
  return words.map(({ spelling }) => spelling).join('');
}

/** Neighbouring words that might be a name. */
interface Phrase {
  key: string;
  start: number;
  end: number;
}

function phrasesIn(words: Word[]): Phrase[] {
  return words.flatMap((_word, start) =>
    words
      .slice(start, start + MOST_WORDS_IN_NAME)
      .map((_last, offset) => start + offset + 1)
      .filter((end) => !ROAD_WORDS.has(words[end]?.spelling ?? ''))
      .map((end) => ({ key: keyOf(words.slice(start, end)), start, end })),
  );
}

interface Entry {
  place: Place;
  districtKey: string;
}

function indexByName({ addresses }: Gazetteer): Map<string, Entry[]> {
  const index = new Map<string, Entry[]>();
  for (const place of addresses) {
    const parts = place.formattedAddress.split(',', 2);
    const [key = '', districtKey = ''] = parts.map((part) => keyOf(wordsOf(part)));
    index.set(key, [...(index.get(key) ?? []), { place, districtKey }]);
  }
  return index;
}

function highest<Item>(items: Item[], score: (item: Item) => number): Item[] {
  const best = Math.max(...items.map(score));
  return items.filter((item) => score(item) === best);
}

/**
 * The first town that is written with its district wins. Otherwise the last town named does, since
 * a name before it is more often a neighbourhood than the far-off town of that name.
 */
function bestMatches(index: Map<string, Entry[]>, address: string): Place[] {
  const words = wordsOf(address.slice(0, LONGEST_ADDRESS).replace(HYPHEN_IN_ROUTE, ''));
  const phrases = phrasesIn(words);
  const mentions = phrases.flatMap((phrase) =>
    (index.get(phrase.key) ?? []).map((entry) => ({ ...phrase, ...entry })),
  );

  function hasItsDistrict({ end, districtKey }: Phrase & Entry): boolean {
    return phrases.some(
      ({ key, start }) =>
        key === districtKey && (start === end || (start > end && words[end - 1]?.endsPart)),
    );
  }

  const confirmed = highest(mentions.filter(hasItsDistrict), ({ end }) => -end);
  const best = confirmed.length > 0 ? confirmed : highest(mentions, ({ end }) => end);
  return highest(best, ({ key }) => key.length).map(({ place }) => place);
}

export function gazetteerGeocoder(gazetteer: Gazetteer): Geocoder {
  // Built at first use, so that a large gazetteer does not slow the app's start.
  let index: Map<string, Entry[]> | undefined;
  return {
    async forward(address) {
      index ??= indexByName(gazetteer);
      return bestMatches(index, address);
    },
  };
}
