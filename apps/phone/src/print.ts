import { reportPage } from '@fsc/domain/report/styles';
import type { Print } from '@fsc/screens/device/print';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { downloads } from './downloads';

const { margin, ...size } = reportPage;
const margins = { top: margin, right: margin, bottom: margin, left: margin };

export const print: Print = async ({ html, title }) => {
  const pdf = new File((await printToFileAsync({ html, margins, ...size })).uri);
  try {
    // The printer's file has a random name, and the customer should get a meaningful one.
    const content = pdf.readableStream();
    await downloads.save({ name: `${title}.pdf`, mediaType: 'application/pdf', content });
  } finally {
    pdf.delete();
  }
};
