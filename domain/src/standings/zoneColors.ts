import type { ColorRole } from '../theme/colors.ts';
import type { Zone, ZoneMark } from './zones.ts';

export const ZONE_COLORS: Record<Zone['kind'], ColorRole> = {
  title: 'gold',
  promotion: 'green',
  playoffs: 'blue',
  relegation: 'red',
};

export function getMarkColor({ type, zone }: ZoneMark): ColorRole {
  return type === 'clinched' || type === 'atLeast' ? ZONE_COLORS[zone.kind] : 'tertiary';
}
