import type { Print } from '@fsc/screens/device/print';

export const print: Print = async ({ html, title }) => {
  const frame = document.createElement('iframe');
  // No scripts. The frame may open the print dialog, and this page may reach in to ask for it.
  frame.setAttribute('sandbox', 'allow-modals allow-same-origin');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; visibility: hidden';
  frame.title = title;
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.addEventListener('load', loaded);
    document.body.append(frame);
  });

  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));

  // "Save as PDF" names the file after the outer page.
  const ownTitle = document.title;
  document.title = title;
  frame.contentWindow?.print();
  document.title = ownTitle;
};
