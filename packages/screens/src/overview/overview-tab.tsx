import type { ReactNode } from 'react';
import { ComplaintSection } from './complaint-section';
import { SiteSections } from './site-sections';

export function OverviewTab(): ReactNode {
  return (
    <>
      <ComplaintSection />
      <SiteSections />
    </>
  );
}
