import type { CatalogueName, Catalogues } from '@fsc/domain/catalogues/records';
import { atom, type Atom } from 'jotai/vanilla';
import { bodiesOf, type Documents } from './documents';

export type Catalogue<Name extends CatalogueName> = ReadonlyMap<string, Catalogues[Name]>;

/** Each catalogue's rows by id. */
export type CatalogueAtoms = { [Name in CatalogueName]: Atom<Catalogue<Name>> };

export function createCatalogueAtoms(documents: Documents): CatalogueAtoms {
  function catalogue<Name extends CatalogueName>(name: Name): Atom<Catalogue<Name>> {
    const pages = bodiesOf<Catalogues[Name][]>(documents, name);
    return atom((get) => new Map(get(pages).flatMap((page) => page.map((row) => [row.id, row]))));
  }

  return {
    regions: catalogue('regions'),
    models: catalogue('models'),
    parts: catalogue('parts'),
    slaRules: catalogue('slaRules'),
    resolutionPhrases: catalogue('resolutionPhrases'),
    testPresets: catalogue('testPresets'),
    people: catalogue('people'),
  };
}
