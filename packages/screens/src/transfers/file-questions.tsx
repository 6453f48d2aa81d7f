import type { DateOrder } from '@fsc/domain/transfers/options';
import { counted } from '@fsc/domain/words';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { Choice, type Option } from '../kit/choice';
import { Cell, Group, Row } from '../kit/group';
import { Labelled } from '../kit/labelled';
import { Picker } from '../kit/picker';
import type { ImportFlow } from './use-import';

const dateOrders: Option<DateOrder>[] = [
  { value: 'dmy', label: 'Day first', detail: '01/02 is 1 February' },
  { value: 'mdy', label: 'Month first', detail: '01/02 is 2 January' },
];

/** The chosen file, with what it leaves open: which sheet, and which way round its dates are. */
export function FileQuestions({ flow }: { flow: ImportFlow }): ReactNode {
  const { file, report, options, answer } = flow;
  if (!file) return null;

  return (
    <Group title="File">
      <Row
        title={file.name}
        detail={report && counted(report.rowCount, 'row')}
        icon={FileSpreadsheet}
      />
      {report && report.sheets.length > 1 && (
        <Cell>
          <Labelled label="Sheet">
            <Picker
              label="Sheet"
              options={report.sheets.map((name) => ({ value: name, label: name }))}
              value={options.sheet ?? report.sheet}
              onChange={(sheet) => answer({ sheet, columns: {}, values: {} })}
            />
          </Labelled>
        </Cell>
      )}
      {(report?.needsDateOrder || options.dateOrder) && (
        <Cell>
          <Labelled label="Date order" hint="The dates in this file could be read either way.">
            <Choice
              label="Date order"
              options={dateOrders}
              value={options.dateOrder}
              onChange={(dateOrder) => answer({ dateOrder })}
            />
          </Labelled>
        </Cell>
      )}
      <Row title="Choose another file" colour="accent" onPress={() => void flow.chooseFile()} />
    </Group>
  );
}
