import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { competitorsApi } from '@homestand/domain/api/competitors';
import { groupBy } from '@homestand/domain/common/collections';
import { LIMITS } from '@homestand/domain/common/limits';
import { formatCount } from '@homestand/domain/common/text';
import {
  getAcademyKey,
  getCompetitorKey,
  listNewAcademyNames,
  newCompetitorSchema,
  type NewCompetitor,
} from '@homestand/domain/competitors/competitor';
import { parseEntrantList } from '@homestand/domain/flash/entrantList';
import { listDivisionOptions, type LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { formatTeamCount } from '@homestand/domain/teams/teamGroups';
import { FormBody } from '@/components/forms/FormBody';
import { TextField } from '@/components/forms/TextField';
import { NoDivisions } from '@/components/leagueSetup/NoDivisions';
import type { SetupFormProps } from '@/components/leagueSetup/setupSteps';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { Text } from '@/components/ui/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { sendMutation } from '@/services/mutations';
import { navigateBack } from '@/services/navigation';

/** Pasted text by division id. */
type PastedTexts = Partial<Record<string, string>>;

function parseCompetitors({ sport, divisions }: LeagueDetail, texts: PastedTexts): NewCompetitor[] {
  return divisions.flatMap(({ id }) =>
    parseEntrantList(texts[id] ?? '', sport).entrants.map((entrant) => ({ ...entrant, divisionIds: [id] })),
  );
}

function createFormSchema({ sport }: LeagueDetail): z.ZodType<PastedTexts, PastedTexts> {
  const isValid = (text = ''): boolean =>
    parseEntrantList(text, sport).entrants.every((entrant) => newCompetitorSchema.safeParse(entrant).success);
  const message = `Put one person on each line. A name can have at most ${LIMITS.nameLength} characters.`;
  return z.record(z.string(), z.string().optional().refine(isValid, message));
}

/** Shows each academy with its names, so that a misspelt academy stands out before it is created. */
function AcademyPreview({ league, competitors }: { league: LeagueDetail; competitors: NewCompetitor[] }): ReactNode {
  const academies = [
    ...league.teams.map(({ name }) => ({ name, isNew: false })),
    ...listNewAcademyNames(competitors, league.teams).map((name) => ({ name, isNew: true })),
  ];
  const competitorsByAcademy = groupBy(competitors, ({ academyName }) => getAcademyKey(academyName));
  return (
    <Section title="Preview" detail={formatTeamCount(competitorsByAcademy.size, league.sport)}>
      <SeparatedRows role="group" aria-label="Preview">
        {academies.flatMap(({ name, isNew }) => {
          const names = competitorsByAcademy.get(getAcademyKey(name))?.map((competitor) => competitor.name);
          return names ? (
            <ListRow
              key={name}
              title={name}
              subtitle={[...new Set(names)].join(', ')}
              trailing={isNew && <Badge label="New" color="green" />}
            />
          ) : (
            []
          );
        })}
      </SeparatedRows>
    </Section>
  );
}

export function AddCompetitorsForm({ league, onContinue }: SetupFormProps): ReactNode {
  const { terms } = getSportRules(league.sport);
  const form = useApiForm({
    schema: createFormSchema(league),
    defaultValues: Object.fromEntries(league.divisions.map(({ id }) => [id, ''])),
    async onSubmit(texts) {
      const body = { competitors: parseCompetitors(league, texts) };
      await sendMutation(competitorsApi.addCompetitors, { params: { leagueId: league.id }, body });
      form.reset();
      (onContinue ?? navigateBack)();
    },
  });
  const competitors = parseCompetitors(league, useWatch({ control: form.control }));
  const competitorCount = new Set(competitors.map(({ name, academyName }) => getCompetitorKey(name, academyName))).size;
  const idleLabel = onContinue ? 'Continue' : 'Done';
  if (league.divisions.length === 0) return <NoDivisions league={league} />;
  return (
    <FormBody
      form={form}
      submitLabel={competitorCount > 0 ? `Add ${formatCount(competitorCount, terms.player)}` : idleLabel}
    >
      <Text color="secondary">
        Type or paste each {terms.player} with their academy. List someone in several divisions to enter them in each.
      </Text>
      {listDivisionOptions(league).map(({ value, label }) => (
        <TextField
          key={value}
          control={form.control}
          name={value}
          label={label}
          placeholder={'Name, academy\nName, academy'}
          multiline
          autoCorrect={false}
          autoCapitalize="words"
        />
      ))}
      {competitorCount > 0 && <AcademyPreview league={league} competitors={competitors} />}
    </FormBody>
  );
}
