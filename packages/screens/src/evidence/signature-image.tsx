import type { SignOff } from '@fsc/domain/sign-off/sign-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Detail } from '../kit/text';
import { paper, radius, space, useColours } from '../kit/theme';
import { usePicture } from './use-picture';

export function SignatureImage({ signOff }: { signOff: SignOff }): ReactNode {
  return <SignatureSheet uri={usePicture(signOff, 'report')} name={signOff.customerName} />;
}

/** `uri` is undefined while it loads, and null while there is none. */
export function SignatureSheet({ uri, name }: { uri?: string | null; name: string }): ReactNode {
  const borderColor = useColours().line;
  return (
    <View style={[styles.sheet, { borderColor }]}>
      {uri ? (
        <Image
          source={{ uri }}
          aria-label={`Signature of ${name}`}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null && (
        <Detail centred style={styles.hint}>
          Connect to see this signature
        </Detail>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 360,
    height: 150,
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.group,
    backgroundColor: paper.sheet,
  },
  hint: { color: paper.hint, padding: space.m },
});
