import { getCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { joinDetails } from '@homestand/domain/common/text';
import { formatUtcOffset } from '@homestand/domain/common/venueTime';
import { useTimeZones } from '@/hooks/useLeagueSetup';
import { SelectField } from './SelectField';

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Splits "America/New_York" into city "New York" and regions ["America"]. */
export function parseTimeZoneName(name: string): { city: string; regions: string[] } {
  const [city = name, ...regions] = name.replaceAll('_', ' ').split('/').reverse();
  return { city, regions };
}

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
  error?: string;
}

export function TimeZoneField(field: TimeZoneFieldProps): ReactNode {
  const timeZones: { name: string; utcOffsetMinutes?: number }[] = useTimeZones().data?.timeZones ?? [];
  // A phone may use an alias that the server's list lacks.
  const listedZones = timeZones.some(({ name }) => name === field.value)
    ? timeZones
    : [{ name: field.value }, ...timeZones];
  const options = listedZones.map(({ name, utcOffsetMinutes }) => {
    const { city, regions } = parseTimeZoneName(name);
    const offset = utcOffsetMinutes !== undefined && formatUtcOffset(utcOffsetMinutes);
    return { value: name, label: city, subtitle: joinDetails([...regions, offset]) };
  });
  return (
    <SelectField
      label="Time zone"
      hint="Where the venues are. Everyone sees start times in this zone."
      options={options}
      {...field}
    />
  );
}
