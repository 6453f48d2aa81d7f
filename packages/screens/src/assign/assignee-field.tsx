import { fold } from '@fsc/domain/search/fold';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useField } from '../forms/use-field';
import { Icon } from '../kit/icon';
import { SearchBox } from '../kit/input';
import { Labelled } from '../kit/labelled';
import { Column } from '../kit/layout';
import { MOST_WITHOUT_SEARCH } from '../kit/picker';
import { Tap } from '../kit/tap';
import { Detail, Text } from '../kit/text';
import { radius, space, useColours } from '../kit/theme';
import { useAssignees } from './use-assignees';

/** The region's people in one column, so that their loads can be compared at a glance. */
export function AssigneeField({ regionId }: { regionId: string }): ReactNode {
  const { value, error, onChange } = useField<string>('assigneeId');
  const backgroundColor = useColours().accentTint;
  const everyone = useAssignees(regionId);
  const [query, setQuery] = useState('');
  const shown = everyone.filter(({ label }) => fold(label).includes(fold(query)));
  const nobody = query ? 'Nobody has that name.' : 'Nobody works in this region yet. Ask an admin.';

  return (
    <Labelled label="Assignee" error={error} hint={shown.length === 0 ? nobody : undefined}>
      {everyone.length > MOST_WITHOUT_SEARCH && (
        <SearchBox label="Find a technician" value={query} onChangeText={setQuery} />
      )}
      <Column gap="none" role="radiogroup" aria-label="Assignee">
        {shown.map((person) => {
          const isChosen = person.value === value;
          return (
            <Tap
              key={person.value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(person.value)}
              style={[styles.person, isChosen && { backgroundColor }]}
            >
              <Icon glyph={isChosen ? CircleCheck : Circle} colour="accent" />
              <Column gap="none" grow>
                <Text kind="strong">{person.label}</Text>
                <Detail>{person.detail}</Detail>
              </Column>
            </Tap>
          );
        })}
      </Column>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.s,
    borderRadius: radius.group,
    outlineOffset: -2,
  },
});
