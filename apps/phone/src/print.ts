import { reportPage } from '@fsc/domain/report/styles';
import type { Print } from '@fsc/screens/device/print';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { replaceLastDownload } from './downloads';

const { margin, ...size } = reportPage;
const margins = { top: margin, right: margin, bottom: margin, left: margin };

export const print: Print = async ({ html, title }) => {
  const printed = await printToFileAsync({ html, margins, ...size });
  // The printer's file has a random name, and the customer should get a meaningful one.
  const pdf = replaceLastDownload(`${title}.pdf`);
  await new File(printed.uri).move(pdf, { overwrite: true });
  await shareAsync(pdf.uri, { mimeType: 'application/pdf', dialogTitle: title });
};
