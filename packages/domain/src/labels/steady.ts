const READS_TO_TRUST = 2;

/**
 * A camera reports a barcode in every frame, and now and then misreads one. This passes each text
 * on once, when a second frame agrees with it.
 */
export function whenSteady(onSteady: (text: string) => void): (text: string) => void {
  const reads = new Map<string, number>();
  return (text) => {
    const count = (reads.get(text) ?? 0) + 1;
    reads.set(text, count);
    if (count === READS_TO_TRUST) onSteady(text);
  };
}
