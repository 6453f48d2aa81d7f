import type { PickSpreadsheet } from '@fsc/screens/device/spreadsheets';

export const pickSpreadsheet: PickSpreadsheet = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.csv,.tsv,.txt,.xlsx';
    input.addEventListener('cancel', () => resolve(undefined));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file && { name: file.name, sizeBytes: file.size, read: () => file.arrayBuffer() });
    });
    input.click();
  });
