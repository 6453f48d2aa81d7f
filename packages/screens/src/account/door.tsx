import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../kit/layout';
import { Logo } from '../kit/logo';
import { Page } from '../kit/page';
import { Heading, Text } from '../kit/text';

interface Props {
  title: string;
  text: string;
  children: ReactNode;
}

/** The frame of the screens that stand between launch and the complaint list. */
export function Door({ title, text, children }: Props): ReactNode {
  return (
    <View role="main" style={styles.fill}>
      <Page>
        <Column gap="l" style={styles.door}>
          <Column gap="s" style={styles.welcome}>
            <Logo size={72} />
            <Heading level={1} kind="title" centred>
              {title}
            </Heading>
            <Text colour="neutral" centred>
              {text}
            </Text>
          </Column>
          {children}
        </Column>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  door: { width: '100%', maxWidth: 420, alignSelf: 'center', paddingTop: '14%' },
  welcome: { alignItems: 'center', paddingBottom: 8 },
});
