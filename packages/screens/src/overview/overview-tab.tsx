import type { ReactNode } from 'react';
import { HeldWorkSection } from '../held-work/held-work-section';
import { ComplaintSection } from './complaint-section';
import { SiteSections } from './site-sections';

export function OverviewTab(): ReactNode {
  return (
    <>
      <HeldWorkSection />
      <ComplaintSection />
      <SiteSections />
    </>
  );
}
