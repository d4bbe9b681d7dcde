import type { ReportKind } from '@homestand/domain/safety/report';
import type { ServerContext } from '../context.ts';

/** The copy of a target that its report keeps. */
export interface ReportSnapshot {
  authorId: string;
  /** The league whose staff, or group whose organisers, are responsible. Null leaves the report to operators. */
  leagueId: string | null;
  /** Where it was posted, such as "Harbour FC chat". */
  sourceName: string;
  text: string;
  imageUrl?: string;
}

/** One kind of thing that users can report. REPORT_TARGETS lists them. */
export interface ReportTarget {
  kind: ReportKind;
  /** Returns undefined when the target does not exist or reporterId cannot see it. */
  findSnapshot(context: ServerContext, targetId: string, reporterId: string): Promise<ReportSnapshot | undefined>;
  /** Runs in the resolution's transaction, and succeeds when the content is already gone. */
  removeContent?(context: ServerContext, targetId: string): Promise<unknown>;
}
