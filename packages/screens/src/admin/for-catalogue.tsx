import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { NotFoundScreen } from '../shell/not-found-screen';
import { listSections, ruleSections, type CatalogueSection } from './catalogues';

export interface CatalogueProps {
  section: CatalogueSection;
}

/** Makes a route of a screen that shows the catalogue named in its address. */
export function forCatalogue(CatalogueScreen: ComponentType<CatalogueProps>): ComponentType {
  return function CatalogueRoute(): ReactNode {
    const { catalogue } = useLocalSearchParams<{ catalogue: string }>();
    const section = [...ruleSections, ...listSections].find(({ path }) => path === catalogue);
    return section ? <CatalogueScreen key={catalogue} section={section} /> : <NotFoundScreen />;
  };
}
