import { categoryLabels, ticketLabel } from '@fsc/domain/complaints/complaint';
import { cardFields, type ComplaintCard } from '@fsc/domain/complaints/document';
import { isEqual, pick } from 'es-toolkit';
import { usePathname } from 'expo-router';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, useDeferredValue, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import { DueBadge, PriorityBadge, StatusBadge } from '../complaint/badges';
import { ContactButtons } from '../customers/contact-buttons';
import { Icon } from '../kit/icon';
import { Inline } from '../kit/layout';
import { Tap } from '../kit/tap';
import { Detail, Text } from '../kit/text';
import { radius, size, space, useColours } from '../kit/theme';
import { useCatalogue, useUser } from '../session/state';
import { SyncBadge } from '../sync/sync-mark';
import { useTimes } from '../time/use-times';

interface Props {
  complaint: ComplaintCard;
  /** Set while several complaints are being chosen, which makes the card a checkbox. */
  isChecked?: boolean;
  onPress: (id: string) => void;
  /** Receives the card while its complaint is the open one. */
  openCardRef: Ref<HostInstance>;
}

function WhoAndWhen({ complaint }: Pick<Props, 'complaint'>): ReactNode {
  const { id, assigneeId, dueAt, resolvedAt } = complaint;
  const { moment } = useTimes();
  const isMine = useUser().id === assigneeId;
  const assignee = useCatalogue('people').get(assigneeId ?? '');

  const name = assignee?.active === false ? `${assignee.name} (deactivated)` : assignee?.name;
  const who = assigneeId ? name : 'Waiting for assignment';
  return (
    <View style={styles.foot}>
      <Inline wrap style={styles.marks}>
        <DueBadge complaint={complaint} />
        <SyncBadge id={id} />
        {who && !isMine ? <Detail>{who}</Detail> : null}
      </Inline>
      <Detail>{resolvedAt ? `Resolved: ${moment(resolvedAt)}` : `Due: ${moment(dueAt)}`}</Detail>
    </View>
  );
}

/** The buttons are slow to draw, so a new card shows its words first. */
function Contact({ complaint }: Pick<Props, 'complaint'>): ReactNode {
  if (!useDeferredValue(true, false)) return null;
  return (
    <View style={styles.contact}>
      <ContactButtons customer={complaint.customer} look="icons" />
    </View>
  );
}

/** Only this outline follows the address, so opening a complaint redraws no card's contents. */
function Outline(props: Props & { children: ReactNode }): ReactNode {
  const { complaint, isChecked, onPress, openCardRef, children } = props;
  const { surface, accent } = useColours();
  const isOpen = usePathname().includes(complaint.id);
  const isChoice = isChecked !== undefined;
  const borderColor = (isChecked ?? isOpen) ? accent : surface;
  return (
    <Tap
      ref={isOpen ? openCardRef : undefined}
      role={isChoice ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-current={isOpen}
      disabled={isChoice && complaint.status === 'Closed'}
      onPress={() => onPress(complaint.id)}
      style={[styles.outline, { backgroundColor: surface, borderColor }]}
    >
      {children}
    </Tap>
  );
}

/** Replaying the outbox renews every complaint with unsent work, so cards compare what they show. */
function shownBy({ complaint, isChecked, onPress }: Props): object {
  return { isChecked, onPress, ...pick(complaint, [...cardFields, 'customer', 'unit']) };
}

export const Card = memo(
  function Card(props: Props): ReactNode {
    const { complaint, isChecked } = props;
    const model = useCatalogue('models').get(complaint.unit.modelId);

    return (
      <View style={styles.card}>
        <Outline {...props}>
          <Inline wrap style={styles.marks}>
            {isChecked !== undefined && (
              <Icon glyph={isChecked ? SquareCheck : Square} colour="accent" />
            )}
            <Text kind="label" colour="neutral" style={styles.ticket}>
              {ticketLabel(complaint)}
            </Text>
            <PriorityBadge priority={complaint.priority} />
            <StatusBadge status={complaint.status} />
          </Inline>
          <View>
            <Text kind="heading" numberOfLines={2}>
              {complaint.customer.name}
            </Text>
            <Text kind="detail" numberOfLines={2}>
              {categoryLabels[complaint.category]} · {model?.name}
            </Text>
          </View>
          <WhoAndWhen complaint={complaint} />
        </Outline>
        {isChecked === undefined && <Contact complaint={complaint} />}
      </View>
    );
  },
  (before, after) => isEqual(shownBy(before), shownBy(after)),
);

const styles = StyleSheet.create({
  card: { marginBottom: space.s },
  outline: {
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: radius.group,
    outlineOffset: -2,
  },
  ticket: { flexGrow: 1 },
  // Call and Navigate lie over this corner, since a button cannot hold other buttons.
  foot: {
    gap: 2,
    justifyContent: 'center',
    minHeight: size.target,
    paddingRight: 2 * (size.target + space.s),
  },
  marks: { rowGap: 2 },
  contact: { position: 'absolute', right: space.m, bottom: space.m },
});
