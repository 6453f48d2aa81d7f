import type { Glyph } from '../kit/icon';

/** One kind of thing that admins keep. */
export interface Section {
  /** Its list is at `/admin/{path}`, and each row's editor at `/admin/{path}/{id}`. */
  path: string;
  title: string;
  icon: Glyph;
  purpose: string;
  /** Names the button that adds a row. Left out where the rows are fixed. */
  addLabel?: string;
}
