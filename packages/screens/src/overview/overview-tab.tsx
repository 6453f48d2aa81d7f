import type { ReactNode } from 'react';
import { ClaimAdvice } from '../claims/claim-advice';
import { HeldWorkSection } from '../held-work/held-work-section';
import { ReportButton } from '../report/report-button';
import { ComplaintSection } from './complaint-section';
import { SiteSections } from './site-sections';

export function OverviewTab(): ReactNode {
  return (
    <>
      <HeldWorkSection />
      <ClaimAdvice />
      <ComplaintSection />
      <ReportButton />
      <SiteSections />
    </>
  );
}
