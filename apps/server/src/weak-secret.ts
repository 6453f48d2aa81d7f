import { windowed } from 'es-toolkit';

/** Words from examples and placeholders, the sample organisation's secret among them. */
const PLACEHOLDER = /sample|example|change.?(me|this)|replace.?(me|this)|your.{0,7}secret/i;

/** Any 32 random characters hold at least this many different runs of four. */
const FEWEST_RUNS = 24;

/** True for a secret that is long enough, but published or made by repeating a short one. */
export function isWeakSecret(secret: string): boolean {
  const runs = new Set(windowed(Array.from(secret), 4).map((run) => run.join('')));
  return PLACEHOLDER.test(secret) || runs.size < FEWEST_RUNS;
}
