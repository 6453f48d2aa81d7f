import type { Downloads } from '@fsc/screens/device/downloads';

/** A browser reads the address some time after the click, and does not say when. */
const KEEP_ADDRESS_MS = 60_000;

export const downloads: Downloads = {
  async save({ name, mediaType, content }) {
    const blob = await new Response(content, { headers: { 'content-type': mediaType } }).blob();
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
  },
};
