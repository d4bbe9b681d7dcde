import { useState, type ReactNode } from 'react';
import { getEntrantName } from '@homestand/domain/brackets/bracket';
import { listSplitTies, selectQualifiers } from '@homestand/domain/brackets/seeding';
import { countRounds } from '@homestand/domain/brackets/slots';
import { sumBy } from '@homestand/domain/common/collections';
import { formatCount, formatOrdinal, joinDetails } from '@homestand/domain/common/text';
import { listDivisionOptions } from '@homestand/domain/leagues/league';
import { findDivisionLabel } from '@homestand/domain/links/linkTexts';
import { getSportRules } from '@homestand/domain/sports/registry';
import { FieldError } from '@/components/forms/Field';
import { OrderedList } from '@/components/forms/OrderedList';
import { SelectField } from '@/components/forms/SelectField';
import { Stepper } from '@/components/forms/Stepper';
import { SwitchField } from '@/components/forms/SwitchField';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Section } from '@/components/ui/Section';
import {
  getDivisionDefaults,
  selectTables,
  type BracketFormSource,
  type BracketFormState,
} from '@/hooks/useBracketForm';
import { useField } from '@/hooks/useField';
import { EntrantMark } from './EntrantMark';

/** A larger tie means that the table has too few results to rank by. */
const MAX_REPORTED_TIE_SIZE = 4;

/** The table fills the list, and staff can then reorder it, remove from it and add to it. */
export function SeedFields({ form, ...source }: BracketFormSource & { form: BracketFormState }): ReactNode {
  const { league, candidates, bracket } = source;
  const { control } = form;
  const { value: entrantIds, onChange: setEntrantIds, error } = useField(control, 'entrantIds');
  const { value: divisionId, onChange: setDivisionId } = useField(control, 'divisionId');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { terms, hasCompetitors } = getSportRules(league.sport);
  const entrantTerm = hasCompetitors ? terms.player : 'team';
  const tables = selectTables(candidates, divisionId);
  const unfinishedGameCount = sumBy(tables, (table) => table.unfinishedGameCount);
  const byeCount = entrantIds.length < 2 ? 0 : 2 ** countRounds(entrantIds.length) - entrantIds.length;
  const entrantsById = new Map(
    [...candidates.entrants, ...(bracket?.entrants ?? [])].map((entrant) => [entrant.id, entrant]),
  );
  const splitTies =
    unfinishedGameCount > 0 || bracket?.hasEntrants
      ? []
      : listSplitTies(tables, entrantIds).filter(({ length }) => length <= MAX_REPORTED_TIE_SIZE);

  function getName(id: string): string {
    const entrant = entrantsById.get(id);
    return entrant ? getEntrantName(entrant) : 'Removed';
  }

  /** The academy, and the rank unless the whole table is level. */
  function getDetail(id: string): string | undefined {
    const entrant = entrantsById.get(id);
    const table = tables.find((candidate) => candidate.entrantIds.includes(id) && candidate.ranks.at(-1) !== 1);
    const rank = table?.ranks[table.entrantIds.indexOf(id)];
    const rankLabel = rank !== undefined && `${formatOrdinal(rank)} in ${findDivisionLabel(league, table?.divisionId)}`;
    return joinDetails([entrant?.player && entrant.team.name, rankLabel]) || undefined;
  }

  function selectDivision(nextDivisionId: string | null): void {
    const defaults = getDivisionDefaults(source, nextDivisionId);
    if (form.getValues('name') === getDivisionDefaults(source, divisionId).name) form.setValue('name', defaults.name);
    if (!bracket?.hasEntrants) setEntrantIds(defaults.entrantIds);
    setDivisionId(nextDivisionId);
  }

  return (
    <Section
      title="Seeds"
      detail={joinDetails([formatCount(entrantIds.length, entrantTerm), byeCount > 0 && formatCount(byeCount, 'bye')])}
    >
      {league.divisions.length > 1 && (
        <SelectField
          label="Division"
          options={[...listDivisionOptions(league), { value: null, label: 'All divisions' }]}
          value={divisionId}
          onChange={selectDivision}
        />
      )}
      {unfinishedGameCount > 0 && !bracket?.hasEntrants && (
        <Notice
          tone="warning"
          message={`The table can still change: ${formatCount(unfinishedGameCount, terms.game, terms.games)} to finish.`}
        />
      )}
      {splitTies.map((tiedIds) => (
        <Notice
          key={tiedIds[0]}
          tone="warning"
          message={`Level in the table, but not all in the list: ${tiedIds.map(getName).join(', ')}. Check who goes through.`}
        />
      ))}
      <ListRow
        title={tables.length > 1 ? 'Top of each table' : 'Top of the table'}
        subtitle="Fills the list below in table order"
        control={
          <Stepper
            label="qualifiers"
            value={Math.ceil(entrantIds.length / Math.max(tables.length, 1))}
            minimum={1}
            maximum={Math.max(0, ...tables.map((table) => table.entrantIds.length))}
            onChange={(count) => setEntrantIds(selectQualifiers(tables, count))}
          />
        }
      />
      <OrderedList isRemovable values={entrantIds} getLabel={getName} getDetail={getDetail} onChange={setEntrantIds} />
      <FieldError message={error} />
      <Button
        label={`Add ${entrantTerm}`}
        icon="add"
        variant="outlined"
        disabled={entrantIds.length >= entrantsById.size}
        onPress={() => setIsPickerOpen(true)}
      />
      {hasCompetitors && (
        <SwitchField
          control={control}
          name="separatesTeammates"
          title="Keep teammates apart"
          subtitle="Swaps seeds so nobody starts against a teammate"
        />
      )}
      <OptionSheet
        label={`Add ${entrantTerm}`}
        options={candidates.entrants
          .filter(({ id }) => !entrantIds.includes(id))
          .map((entrant) => ({
            value: entrant.id,
            label: getEntrantName(entrant),
            subtitle: entrant.player && entrant.team.name,
            leading: <EntrantMark entrant={entrant} size={32} />,
          }))}
        value=""
        onChange={(id) => setEntrantIds([...entrantIds, id])}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
      />
    </Section>
  );
}
