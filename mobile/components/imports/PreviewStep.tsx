import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, joinDetails } from '@homestand/domain/common/text';
import { rowStatusSchema, type ImportReport } from '@homestand/domain/imports/importReport';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';
import { layout } from '@/constants/theme';
import { ImportQuestions } from './ImportQuestions';
import { ImportStep, type StepProps } from './ImportStep';
import { PreviewRows } from './PreviewRows';

const MAX_LISTED_COLUMNS = 6;
const NEW_NAME_GROUPS = [
  { key: 'divisions', noun: 'new division', icon: 'podium-outline' },
  { key: 'teams', noun: 'new team', icon: 'shield-outline' },
  { key: 'venues', noun: 'new venue', icon: 'location-outline' },
] as const;

function Totals({ report: { createdCount, updatedCount, rowCounts } }: { report: ImportReport }): ReactNode {
  const totals = [
    { label: 'New', count: createdCount, color: 'green' },
    { label: 'Updated', count: updatedCount, color: 'blue' },
    { label: 'Same', count: rowCounts.unchanged, color: 'primary' },
    { label: 'Problems', count: rowCounts.problem, color: 'red' },
  ] as const;
  return (
    <View style={layout.tightRow}>
      {totals.map(({ label, count, color }) => (
        <View key={label} accessible style={[layout.fill, layout.center]}>
          <Text variant="largeTitle" color={count > 0 ? color : 'tertiary'}>
            {count}
          </Text>
          <Text variant="label" color="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

function describeUnreadColumns({ columns, columnMapping }: ImportReport): string {
  const names = columns
    .filter(({ name, samples }) => samples.length > 0 && !Object.values(columnMapping).includes(name))
    .map(({ name }) => name);
  if (names.length === 0) return 'Every column is read';
  const unlistedCount = names.length - MAX_LISTED_COLUMNS;
  return `Not read: ${joinDetails([...names.slice(0, MAX_LISTED_COLUMNS), unlistedCount > 0 && `${unlistedCount} more`])}`;
}

function Summary({ report, onEditColumns }: { report: ImportReport; onEditColumns: () => void }): ReactNode {
  const groups = report.question ? [] : NEW_NAME_GROUPS.filter(({ key }) => report.newNames[key].length > 0);
  return (
    <SeparatedRows>
      {groups.map(({ key, noun, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          title={formatCount(report.newNames[key].length, noun)}
          subtitle={joinDetails(report.newNames[key])}
        />
      ))}
      <ListRow icon="grid-outline" title="Columns" subtitle={describeUnreadColumns(report)} onPress={onEditColumns} />
    </SeparatedRows>
  );
}

function getAction({ controller, profile, draft: { report } }: StepProps): ComponentProps<typeof ImportStep>['action'] {
  if (report.question) return { label: 'Answer to see the preview', disabled: true };
  if (report.rowCounts.problem > 0)
    return { label: 'Correct it and try again', variant: 'outlined', onPress: controller.clearFile };
  const changeCount = report.createdCount + report.updatedCount;
  if (changeCount === 0) return { label: 'Nothing new to import', disabled: true };
  return { label: `Import ${profile.formatItemCount(changeCount)}`, onPress: controller.submitImport };
}

export function PreviewStep({ league, ...props }: StepProps & { league: LeagueDetail }): ReactNode {
  const { controller, draft } = props;
  const { report } = draft;
  const [problems, scoreChanges, ...otherSections] = rowStatusSchema.options.map((status) => (
    <PreviewRows key={status} report={report} status={status} />
  ));
  return (
    <ImportStep controller={controller} action={getAction(props)}>
      {report.question && <SectionHeading title="One thing to check" />}
      <ImportQuestions controller={controller} draft={draft} league={league} />
      {!report.question && <Totals report={report} />}
      {report.rowCounts.problem > 0 && (
        <Notice tone="error" message="Nothing is imported until every problem is corrected." />
      )}
      {problems}
      {scoreChanges}
      {report.notices.length > 0 && <Notice message={report.notices.join('\n')} />}
      <Summary report={report} onEditColumns={controller.showColumns} />
      {otherSections}
    </ImportStep>
  );
}
