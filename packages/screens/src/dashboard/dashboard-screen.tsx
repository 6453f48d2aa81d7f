import { isAdmin } from '@fsc/domain/access/permissions';
import { dashboardQuery, type Dashboard } from '@fsc/domain/dashboard/dashboard';
import type { Period } from '@fsc/domain/dashboard/period';
import { validate } from '@fsc/domain/input/validate';
import { MINUTE_MS } from '@fsc/domain/time/calendar';
import { Children, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRegionOptions } from '../catalogues/options';
import { DateField } from '../forms/fields';
import { SaveButton } from '../forms/save-button';
import { FormContext } from '../forms/use-field';
import { useForm } from '../forms/use-form';
import { Banner } from '../kit/banner';
import { optionsFrom } from '../kit/choice';
import { Inline } from '../kit/layout';
import { Picker } from '../kit/picker';
import { Sheet } from '../kit/sheet';
import { NotReadYet } from '../session/not-read-yet';
import { useUser } from '../session/state';
import { useServerRead } from '../session/use-server-read';
import { Screen } from '../shell/screen';
import { useTimes } from '../time/use-times';
import { BacklogChart, ModelChart } from './bar-charts';
import type { ChartProps } from './figures';
import { FirstTimeFixCard, SlaCard, SpeedCard } from './headlines';
import { formatPeriod, periodEnding, periodLabels } from './periods';
import { TrendChart } from './trend-chart';

/** Side by side while each has room, and one under another on a phone. */
function Across({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline wrap gap="xl" style={styles.across}>
      {Children.map(children, (child) => (
        <View style={styles.card}>{child}</View>
      ))}
    </Inline>
  );
}

function Charts({ dashboard }: ChartProps): ReactNode {
  return (
    <>
      <Across>
        <SpeedCard dashboard={dashboard} />
        <SlaCard dashboard={dashboard} />
        <FirstTimeFixCard dashboard={dashboard} />
      </Across>
      <TrendChart dashboard={dashboard} />
      <Across>
        <BacklogChart dashboard={dashboard} />
        <ModelChart dashboard={dashboard} />
      </Across>
    </>
  );
}

interface DatesProps {
  period: Period;
  onChoose: (period: Period) => void;
  onClose: () => void;
}

function DatesSheet({ period, onChoose, onClose }: DatesProps): ReactNode {
  const form = useForm({
    defaults: period,
    send: async (values) => validate(dashboardQuery, values).refusal,
    onSaved({ from, to }) {
      onChoose({ from, to });
      onClose();
    },
  });
  return (
    <Sheet title={periodLabels.dates} onClose={onClose}>
      <FormContext value={form}>
        <DateField name="from" label="From" />
        <DateField name="to" label="To" />
        <SaveButton label="Show these dates" />
      </FormContext>
    </Sheet>
  );
}

export function DashboardScreen(): ReactNode {
  const user = useUser();
  const { today } = useTimes();
  const regions = [{ value: '', label: 'All regions' }, ...useRegionOptions()];
  const [regionId, setRegionId] = useState('');
  const [choice, setChoice] = useState<string | Period>('quarter');
  const [isChoosingDates, setChoosingDates] = useState(false);

  const period = typeof choice === 'string' ? periodEnding(today, choice) : choice;
  const query = new URLSearchParams({ ...period, ...(regionId && { regionId }) }).toString();
  const read = useServerRead<Dashboard>(`/api/dashboard?${query}`, { everyMs: MINUTE_MS });

  return (
    <Screen title="Dashboard" subtitle={formatPeriod(period)} back="phone" wide>
      <Inline wrap>
        <Picker
          label="Period"
          options={optionsFrom(periodLabels)}
          value={typeof choice === 'string' ? choice : 'dates'}
          onChange={(name) => (name === 'dates' ? setChoosingDates(true) : setChoice(name))}
        />
        {isAdmin(user) && (
          <Picker label="Region" options={regions} value={regionId} onChange={setRegionId} />
        )}
      </Inline>
      {read.data && read.refusal && (
        <Banner text="These figures could not be refreshed, so they may be out of date." />
      )}
      {read.data ? <Charts dashboard={read.data} /> : <NotReadYet read={read} />}
      {isChoosingDates && (
        <DatesSheet period={period} onChoose={setChoice} onClose={() => setChoosingDates(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  across: { alignItems: 'flex-start' },
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});
