import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { report } from '../forms/report';
import { Button } from '../kit/button';
import { usePrintReport } from './use-print-report';

export function ReportButton(): ReactNode {
  const printReport = usePrintReport();
  return <Button label="Service report" icon={FileText} onPress={() => report(printReport())} />;
}
