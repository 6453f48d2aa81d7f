import type { ReactNode } from 'react';
import { ClaimAdvice } from '../claims/claim-advice';
import { HeldWorkSection } from '../held-work/held-work-section';
import { ReportButton } from '../report/report-button';
import { ReviewPanel } from '../review/review-panel';
import { ComplaintSection } from './complaint-section';
import { HistorySection } from './history-section';
import { MoveComplaintRow } from './move-complaint-row';
import { SiteSections } from './site-sections';

export function OverviewTab(): ReactNode {
  return (
    <>
      <ReviewPanel />
      <HeldWorkSection />
      <ClaimAdvice />
      <ComplaintSection />
      <SiteSections>
        <MoveComplaintRow />
      </SiteSections>
      <HistorySection />
      <ReportButton />
    </>
  );
}
