import { wallTimeOf } from '@fsc/domain/time/calendar';
import { commonVisitTimes } from '@fsc/domain/visits/common-times';
import type { ReactNode } from 'react';
import { useComplaint } from '../complaint/context';
import { DateField } from '../forms/fields';
import { useEnclosingForm, useField } from '../forms/use-field';
import { Banner } from '../kit/banner';
import { Choice } from '../kit/choice';
import { Labelled } from '../kit/labelled';
import { formatNearDay } from '../time/format';
import { useTimes } from '../time/use-times';

/** Splits `YYYY-MM-DDTHH:mm` into the form's two fields. */
export function dayAndClock(wallTime = ''): { day: string; clock: string } {
  const [day = '', clock = ''] = wallTime.split('T');
  return { day, clock };
}

/** A visit's `day` and `clock`: a common time in one tap, or any other from the pickers. */
export function WhenFields(): ReactNode {
  const { dueAt, resolvedAt } = useComplaint();
  const { now, today, timeZone, moment } = useTimes();
  const day = useField<string>('day');
  const clock = useField<string>('clock');
  const { error } = useField('plannedAt');
  const { clearErrors } = useEnclosingForm();
  const chosen = day.value && clock.value ? `${day.value}T${clock.value}` : undefined;

  const options = commonVisitTimes(now, timeZone).map((value) => {
    const time = dayAndClock(value);
    return { value, label: `${formatNearDay(time.day, today)} ${time.clock}` };
  });

  function choose(wallTime: string): void {
    const time = dayAndClock(wallTime);
    day.onChange(time.day);
    clock.onChange(time.clock);
    clearErrors('plannedAt');
  }

  const isPast = chosen !== undefined && chosen < wallTimeOf(now, timeZone);
  const canMeetDue = !resolvedAt && now < dueAt;
  const missesDue = canMeetDue && chosen !== undefined && chosen > wallTimeOf(dueAt, timeZone);
  return (
    <>
      <Labelled label="When" error={error && !chosen ? 'Choose a date and a time' : error}>
        <Choice label="When" options={options} value={chosen} onChange={choose} />
      </Labelled>
      <DateField name="day" label="Date" />
      <DateField name="clock" label="Time" mode="time" />
      {isPast && <Banner text="This time has already passed" />}
      {missesDue && <Banner text={`This is after the job is due: ${moment(dueAt)}`} />}
    </>
  );
}
