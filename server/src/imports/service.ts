import type { SharedImportOptions } from '@homestand/domain/api/imports';
import type { ImportQuestion, ImportReport, RowReport } from '@homestand/domain/imports/importReport';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import type { LeagueScope } from '../access/queries.ts';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/database.ts';
import { createValidationError } from '../http/errors.ts';
import { getLeagueDetail } from '../leagues/service.ts';
import { writeLeague } from '../leagues/writeLeague.ts';
import { MissingOptionError, quoteText } from './errors.ts';
import type { Importer, ImportPlan } from './Importer.ts';
import { NameResolver } from './NameResolver.ts';
import { describeTable, listNewNames, requireImportable, summarizeRows } from './report.ts';
import { saveNewEntities } from './saveNewEntities.ts';
import { checkEncoding } from './spreadsheet/encodings.ts';
import { readSheets } from './spreadsheet/readSheets.ts';
import type { Sheet } from './spreadsheet/sheet.ts';
import { checkMapping, listMissingLabels, readRecords, readTable } from './spreadsheet/table.ts';

interface ImportJob<Field extends string> {
  importer: Importer<Field>;
  sheets: Sheet[];
  options: SharedImportOptions;
}

/** Reads only. `plan` is undefined while the report has a question. */
async function planImport<Field extends string>(
  database: Database,
  league: LeagueDetail,
  { importer, sheets, options }: ImportJob<Field>,
): Promise<{ report: ImportReport; names: NameResolver; plan: ImportPlan | undefined }> {
  const fields = importer.getFields(league.sport);
  const tables = sheets
    .filter(({ name }) => name === (options.sheetName ?? name))
    .map((sheet) => readTable(sheet, fields, options));
  const recognizedTables = tables.filter((candidate) => listMissingLabels(candidate, fields).length === 0);
  const [table, otherTable] = recognizedTables.length > 0 ? recognizedTables : tables;
  if (!table) throw createValidationError({ sheetName: "Choose one of the file's sheets." });

  const names = new NameResolver(league, options.divisionId);
  const rejectedRows: RowReport[] = [];
  let plan: ImportPlan | undefined;
  let question: ImportQuestion | null = null;
  try {
    if (otherTable) {
      throw new MissingOptionError(
        'sheetName',
        `The file has several sheets, such as ${quoteText(table.sheetName)} and ${quoteText(otherTable.sheetName)}. Which one do you want to import?`,
      );
    }
    for (const sheet of sheets) checkEncoding(sheet, options.encoding, league.timeZone);
    checkMapping(table, fields, options.columnMapping);
    plan = await importer.createPlan({
      database,
      league,
      names,
      table,
      records: readRecords(table, rejectedRows),
      rejectedRows,
    });
  } catch (error) {
    if (!(error instanceof MissingOptionError)) throw error;
    question = { option: error.option, message: error.message };
  }
  if (plan?.rows.length === 0 && rejectedRows.every((row) => row.status === 'skipped')) {
    throw createValidationError({ file: 'This file has no rows to import below its column names.' });
  }

  const report = {
    ...summarizeRows(plan ? [...plan.rows, ...rejectedRows] : []),
    question,
    newNames: listNewNames(names),
    notices: plan ? [...plan.notices, ...names.notices] : [],
    encodingSamples: sheets.flatMap(({ encodingSamples }) => encodingSamples),
    sheetNames: sheets.map(({ name }) => name),
    ...describeTable(table, fields),
  };
  return { report, names, plan };
}

/** A dry run and an import make the same plan. The import makes it under the league's lock, and saves all or nothing. */
export async function runImport<Field extends string>(
  context: ServerContext,
  {
    scope,
    file,
    body: options,
  }: { scope: LeagueScope; file: Buffer; body: SharedImportOptions & { confirmScoreChanges?: boolean } },
  importer: Importer<Field>,
): Promise<ImportReport> {
  const job = { importer, sheets: await readSheets(file, options.encoding), options };
  if (options.dryRun) {
    const league = await getLeagueDetail(context.database, scope.leagueId, scope.currentSeasonId);
    return (await planImport(context.database, league, job)).report;
  }
  return writeLeague(context, scope.leagueId, async (write) => {
    const league = await getLeagueDetail(write.transaction, scope.leagueId, write.league.currentSeasonId);
    const { report, names, plan } = await planImport(write.transaction, league, job);
    requireImportable(report, options.confirmScoreChanges ?? false);
    await saveNewEntities(write, names);
    await plan?.save(write);
    return report;
  });
}
