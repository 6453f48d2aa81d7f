import type { Evidence } from '@fsc/domain/evidence/evidence';
import { addsEvidence, evidenceFrom } from '@fsc/domain/evidence/new-evidence';
import type { HeldWorkDocument } from '@fsc/domain/held-work/document';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '../kit/layout';
import { radius } from '../kit/theme';
import { DownloadButton } from './download-button';
import { SignatureSheet } from './signature-image';
import { Thumbnail } from './thumbnail';

/** The photo, video or signature in held work, so that it can be judged before it is accepted. */
export function HeldMedia({ work }: { work: HeldWorkDocument }): ReactNode {
  const { input } = work;
  if ('signaturePng' in input && 'customerName' in input) {
    const uri = `data:image/png;base64,${String(input.signaturePng)}`;
    return <SignatureSheet uri={uri} name={String(input.customerName)} />;
  }
  if (!addsEvidence(work)) return null;
  // Held work does not say whether its bytes have arrived, so the server is simply asked.
  const item: Evidence = { ...evidenceFrom(work), uploadState: 'done' };
  return (
    <Inline wrap>
      <View style={styles.picture}>
        <Thumbnail item={item} />
      </View>
      <DownloadButton item={item} ticketNo={work.ticketNo} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  picture: { width: 200, overflow: 'hidden', borderRadius: radius.group },
});
