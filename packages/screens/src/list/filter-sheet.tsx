import { isAdmin } from '@fsc/domain/access/permissions';
import { statuses, statusLabels, type Status } from '@fsc/domain/complaints/complaint';
import { validate } from '@fsc/domain/input/validate';
import { complaintFilters } from '@fsc/domain/search/filter-schemas';
import {
  dateLabels,
  filterParams,
  type ComplaintFilters,
  type DateKind,
} from '@fsc/domain/search/filters';
import { sortBy, xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateField, PickerField } from '../forms/fields';
import { SaveButton } from '../forms/save-button';
import { FormContext, useField } from '../forms/use-field';
import { useForm } from '../forms/use-form';
import { Button } from '../kit/button';
import type { Option } from '../kit/choice';
import { useFieldFrame } from '../kit/input';
import { Labelled } from '../kit/labelled';
import { Inline } from '../kit/layout';
import { Sheet } from '../kit/sheet';
import { Tap } from '../kit/tap';
import { Text } from '../kit/text';
import { useColours } from '../kit/theme';
import { useRunsDesk } from '../queues/use-queues';
import { useCatalogue, useUser } from '../session/state';

function StatusField(): ReactNode {
  const { value = [], onChange } = useField<Status[]>('status');
  const { accent } = useColours();
  const frame = useFieldFrame();
  return (
    <Labelled label="Status">
      <Inline wrap>
        {statuses.map((status) => {
          const isChecked = value.includes(status);
          return (
            <Tap
              key={status}
              role="checkbox"
              aria-checked={isChecked}
              onPress={() => onChange(xor(value, [status]))}
              style={[frame, styles.status, isChecked && { backgroundColor: accent }]}
            >
              <Text kind="label" colour={isChecked ? 'onFill' : 'text'} centred>
                {statusLabels[status]}
              </Text>
            </Tap>
          );
        })}
      </Inline>
    </Labelled>
  );
}

function DateRange({ kind }: { kind: DateKind }): ReactNode {
  return (
    <Inline wrap style={styles.range}>
      <View style={styles.date}>
        <DateField name={`${kind}From`} label={`${dateLabels[kind]} from`} optional />
      </View>
      <View style={styles.date}>
        <DateField name={`${kind}To`} label={`${dateLabels[kind]} to`} optional />
      </View>
    </Inline>
  );
}

function optionsOf(
  rows: ReadonlyMap<string, { id: string; name: string }>,
  any: string,
): Option<string>[] {
  const named = sortBy([...rows.values()], ['name']);
  return [{ value: '', label: any }, ...named.map(({ id, name }) => ({ value: id, label: name }))];
}

interface Props {
  filters: ComplaintFilters;
  onChange: (filters: ComplaintFilters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onChange, onClose }: Props): ReactNode {
  const user = useUser();
  const runsDesk = useRunsDesk();
  const people = optionsOf(useCatalogue('people'), 'Anyone');
  const regions = optionsOf(useCatalogue('regions'), 'All regions');
  const form = useForm({
    defaults: { regionId: '', assigneeId: '', ...filters },
    async send(values) {
      const { value, refusal } = validate(complaintFilters, filterParams(values));
      if (value) onChange(value);
      return refusal;
    },
    onSaved: onClose,
  });

  function clear(): void {
    onChange({ q: filters.q });
    onClose();
  }

  return (
    <FormContext value={form}>
      <Sheet
        title="Filters"
        onClose={onClose}
        footer={
          <>
            <SaveButton label="Show complaints" />
            <Button label="Clear filters" look="plain" onPress={clear} />
          </>
        }
      >
        <StatusField />
        {isAdmin(user) && <PickerField name="regionId" label="Region" options={regions} />}
        {runsDesk && <PickerField name="assigneeId" label="Assignee" options={people} />}
        <DateRange kind="created" />
        <DateRange kind="visit" />
      </Sheet>
    </FormContext>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, flexBasis: '40%' },
  range: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 220 },
});
