/**
 * Prints a self-contained HTML page with no connection. A phone makes a PDF and offers to share it;
 * a browser opens its print dialog. `title` names the file.
 */
export type Print = (page: { html: string; title: string }) => Promise<void>;
