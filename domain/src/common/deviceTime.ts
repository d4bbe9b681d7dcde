import { formatVenueDate, formatVenueTime } from './venueTime.ts';

// Messages, alerts and reports belong to no venue, so they show the device's own time.

function getDeviceOffsetMinutes(instant: string): number {
  return -new Date(instant).getTimezoneOffset();
}

export function formatDeviceDate(instant: string, nowMs: number): string {
  return formatVenueDate(instant, getDeviceOffsetMinutes(instant), nowMs);
}

export function formatDeviceTime(instant: string): string {
  return formatVenueTime(instant, getDeviceOffsetMinutes(instant));
}

export function formatDeviceDateTime(instant: string, nowMs: number): string {
  return `${formatDeviceDate(instant, nowMs)}, ${formatDeviceTime(instant)}`;
}
