import { isAdmin } from '@fsc/domain/access/permissions';
import type { Dashboard } from '@fsc/domain/dashboard/dashboard';
import type { Period } from '@fsc/domain/dashboard/period';
import { MINUTE_MS } from '@fsc/domain/time/calendar';
import { useState, type ReactNode } from 'react';
import { useRegionOptions } from '../catalogues/options';
import { Banner } from '../kit/banner';
import { optionsFrom } from '../kit/choice';
import { Picker } from '../kit/picker';
import { NotReadYet } from '../session/not-read-yet';
import { useUser } from '../session/state';
import { useServerRead } from '../session/use-server-read';
import { Screen } from '../shell/screen';
import { useTimes } from '../time/use-times';
import { Charts } from './charts';
import { DatesSheet } from './dates-sheet';
import { formatPeriod, periodEnding, periodLabels } from './periods';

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

  const pickers = (
    <>
      <Picker
        label="Period"
        options={optionsFrom(periodLabels)}
        value={typeof choice === 'string' ? choice : 'dates'}
        onChange={(name) => (name === 'dates' ? setChoosingDates(true) : setChoice(name))}
      />
      {isAdmin(user) && (
        <Picker label="Region" options={regions} value={regionId} onChange={setRegionId} />
      )}
    </>
  );

  return (
    <Screen title="Dashboard" subtitle={formatPeriod(period)} back="phone" actions={pickers} wide>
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
