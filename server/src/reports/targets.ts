import { messageReportTarget } from '../chat/reportTarget.ts';
import { userReportTarget } from '../users/reportTarget.ts';
import type { ReportTarget } from './ReportTarget.ts';

export const REPORT_TARGETS: ReportTarget[] = [messageReportTarget, userReportTarget];
