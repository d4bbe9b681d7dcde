import { isSheetProcessing, type ScoreSheet } from '@homestand/domain/sheets/sheet';
import type { ListRowProps } from '@/components/ui/ListRow';
import { SHEET_STEPS } from './SheetProgress';

/** Where an uploaded sheet stands. */
export function describeSheet(sheet: ScoreSheet): Pick<ListRowProps, 'icon' | 'color' | 'title' | 'subtitle'> {
  const step = isSheetProcessing(sheet) && SHEET_STEPS.find(({ status }) => status === sheet.status);
  if (step) return { icon: step.icon, title: 'Score sheet in progress', subtitle: `${step.label}…` };
  if (sheet.status === 'done') {
    return {
      icon: 'checkmark-circle-outline',
      color: 'green',
      title: 'Score sheet applied',
      subtitle: 'Only staff and the two captains see the photo',
    };
  }
  if (sheet.proposal) {
    return {
      icon: 'hourglass-outline',
      color: 'orange',
      title: 'Score sheet awaits approval',
      subtitle: 'The result stays as it is until league staff approve',
    };
  }
  if (!sheet.failure) {
    return {
      icon: 'document-text-outline',
      color: 'orange',
      title: 'Score sheet ready to confirm',
      subtitle: 'Check the numbers that were read',
    };
  }
  if (sheet.failure.code === 'attachment_only') {
    return { icon: 'attach-outline', title: 'Score sheet attached', subtitle: 'Type the result beside the photo' };
  }
  return {
    icon: 'alert-circle-outline',
    color: 'red',
    title: 'Score sheet not applied',
    subtitle: sheet.failure.message,
  };
}
