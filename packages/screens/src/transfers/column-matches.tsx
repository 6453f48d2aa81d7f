import { columnsOf, type Column } from '@fsc/domain/transfers/columns';
import type { ImportKind } from '@fsc/domain/transfers/kinds';
import type { ImportReport } from '@fsc/domain/transfers/report';
import { omit } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { Cell, Group, Row } from '../kit/group';
import { Input } from '../kit/input';
import { Labelled } from '../kit/labelled';
import { Picker } from '../kit/picker';
import type { ImportFlow } from './use-import';

interface Props {
  flow: ImportFlow;
  report: ImportReport;
}

/** No heading can be mistaken for this, since headings are trimmed. */
const ONE_VALUE = ' one value';

function ColumnMatch({ flow, report, column }: Props & { column: Column }): ReactNode {
  const { name, label, isOptional } = column;
  const { columns = {}, values = {} } = flow.options;
  const isUnanswered = report.missingColumns.includes(name) && columns[name] === undefined;
  const found = isUnanswered ? undefined : (report.columns[name] ?? '');
  const source = name in values ? ONE_VALUE : (columns[name] ?? found);

  function choose(choice: string): void {
    const isOneValue = choice === ONE_VALUE;
    flow.answer({
      columns: { ...columns, [name]: isOneValue ? '' : choice },
      values: isOneValue ? { ...values, [name]: '' } : omit(values, [name]),
    });
  }

  const options = [
    { value: ONE_VALUE, label: 'One value for every row' },
    ...(isOptional ? [{ value: '', label: 'Leave out' }] : []),
    ...report.headings.map((heading) => ({ value: heading, label: heading })),
  ];
  return (
    <Cell>
      <Labelled label={label} error={isUnanswered ? 'Choose its column, or give one value' : ''}>
        <Picker
          label={label}
          options={options}
          value={source}
          onChange={choose}
          isInvalid={isUnanswered}
        />
      </Labelled>
      {source === ONE_VALUE && (
        <Input
          label={`${label} for every row`}
          placeholder={label}
          value={values[name]}
          onChangeText={(text) => flow.answer({ values: { ...values, [name]: text } })}
        />
      )}
    </Cell>
  );
}

/** Asks about the columns that were not found. The others can be changed too. */
export function ColumnMatches({ kind, flow, report }: Props & { kind: ImportKind }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const asked = new Set([...report.missingColumns, ...Object.keys(flow.options.columns ?? {})]);
  const shown = columnsOf[kind].filter(({ name }) => showsAll || asked.has(name));
  const used = Object.values(report.columns).join(', ');
  const unused = report.unusedColumns.join(', ');

  return (
    <Group title="Columns">
      {shown.map((column) => (
        <ColumnMatch key={column.name} flow={flow} report={report} column={column} />
      ))}
      {used && !showsAll ? <Row title="Recognised" detail={used} /> : null}
      {unused ? <Row title="Not used" detail={unused} /> : null}
      {!showsAll && (
        <Row
          title="Change how columns are matched"
          colour="accent"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Group>
  );
}
