import { messageReportTarget } from '../chat/reportTarget.ts';
import { storyReportTarget } from '../stories/reportTarget.ts';
import { userReportTarget } from '../users/reportTarget.ts';
import type { ReportTarget } from './ReportTarget.ts';

export const REPORT_TARGETS: ReportTarget[] = [messageReportTarget, storyReportTarget, userReportTarget];
