import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../kit/icon';
import { Column, Inline } from '../kit/layout';
import { Page, type PageProps } from '../kit/page';
import { Tap } from '../kit/tap';
import { Detail, Heading, Text } from '../kit/text';
import { size, space, useIsDesk, useIsShort } from '../kit/theme';
import { useOrganisation } from '../session/state';
import { SyncLine } from '../sync/sync-line';
import { SyncMark } from '../sync/sync-mark';
import { useGoBack } from './use-go-back';
import { useWindowTitle } from './use-window-title';

export interface ScreenProps extends Omit<PageProps, 'bar'> {
  title: string;
  subtitle?: string;
  /** The complaint, customer or unit whose sync state is shown beside the subtitle. */
  recordId?: string;
  /** `phone` is for screens that a desk reaches from its side bar or list, and `never` for tabs. */
  back?: 'always' | 'phone' | 'never';
  /** Buttons beside the title. */
  actions?: ReactNode;
}

function BackButton(): ReactNode {
  return (
    <Tap onPress={useGoBack()} style={styles.back}>
      <Icon glyph={ChevronLeft} colour="accent" size={26} />
      <Text kind="strong" colour="accent">
        Back
      </Text>
    </Tap>
  );
}

function TopBar({ back }: Pick<ScreenProps, 'back'>): ReactNode {
  const { name } = useOrganisation();
  if (useIsDesk())
    return <Inline style={styles.deskBar}>{back === 'always' && <BackButton />}</Inline>;
  return (
    <Inline style={styles.spread}>
      {back === 'never' ? (
        <Text kind="label" colour="neutral" numberOfLines={1}>
          {name}
        </Text>
      ) : (
        <BackButton />
      )}
      <SyncLine />
    </Inline>
  );
}

/** The subtitle has its own line, so that a long name never pushes the buttons down. */
function Titles({
  title,
  subtitle,
  recordId,
  actions,
}: Pick<ScreenProps, 'title' | 'subtitle' | 'recordId' | 'actions'>): ReactNode {
  const isShort = useIsShort();
  return (
    <Column gap={actions ? 'xs' : 'none'} style={styles.titles}>
      <Inline wrap style={styles.spread}>
        <Heading level={1} kind={isShort ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Heading>
        {actions ? (
          <Inline wrap style={styles.actions}>
            {actions}
          </Inline>
        ) : null}
      </Inline>
      {subtitle || recordId ? (
        <Inline>
          {subtitle ? <Detail numberOfLines={2}>{subtitle}</Detail> : null}
          {recordId ? <SyncMark id={recordId} /> : null}
        </Inline>
      ) : null}
    </Column>
  );
}

/** A screen behind sign-in: Back, the sync line and a large title over a page. */
export function Screen({
  title,
  subtitle,
  recordId,
  back = 'always',
  actions,
  header,
  ...page
}: ScreenProps): ReactNode {
  useWindowTitle(title);
  return (
    <Page
      {...page}
      bar={<TopBar back={back} />}
      header={
        <Column gap="s">
          <Titles title={title} subtitle={subtitle} recordId={recordId} actions={actions} />
          {header}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  back: { flexDirection: 'row', alignItems: 'center', marginLeft: -space.s, paddingRight: space.m },
  deskBar: { minHeight: space.m },
  spread: { justifyContent: 'space-between' },
  titles: { minHeight: size.target, justifyContent: 'center' },
  actions: { flexShrink: 1 },
});
