import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { bracketsApi } from '@homestand/domain/api/brackets';
import { DEFAULT_THIRD_PLACE_NAME, MIN_THIRD_PLACE_ENTRANTS } from '@homestand/domain/brackets/rounds';
import { countRounds } from '@homestand/domain/brackets/slots';
import { LIMITS } from '@homestand/domain/common/limits';
import { formatCount } from '@homestand/domain/common/text';
import { hasScore } from '@homestand/domain/games/game';
import type { LeagueDetail } from '@homestand/domain/leagues/league';
import { getSportRules } from '@homestand/domain/sports/registry';
import { RemovableFormBody } from '@/components/forms/RemovableFormBody';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { NumberField, TextField } from '@/components/forms/TextField';
import { NotEnoughEntrants } from '@/components/leagueSetup/NotEnoughEntrants';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Section } from '@/components/ui/Section';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useBracket } from '@/hooks/useBracket';
import { useBracketForm, type BracketFormSource } from '@/hooks/useBracketForm';
import { sendMutation } from '@/services/mutations';
import { openLeague } from '@/services/navigation';
import { UNSTORED_META } from '@/services/queryClient';
import { showToast } from '@/services/toasts';
import { RoundFields } from './RoundFields';
import { SeedFields } from './SeedFields';

function BracketFields(source: BracketFormSource): ReactNode {
  const { league, bracket } = source;
  const { terms } = getSportRules(league.sport);
  const form = useBracketForm(source);
  const { control } = form;
  const [entrantIds, rounds, thirdPlaceName] = useWatch({ control, name: ['entrantIds', 'rounds', 'thirdPlaceName'] });
  const roundIndexes = [...rounds.keys()].slice(-countRounds(entrantIds.length));
  const removal = bracket && {
    label: 'Delete bracket',
    confirmation: {
      title: 'Delete this bracket?',
      message: `${bracket.name} is removed with its ${formatCount(bracket.games.length, terms.game, terms.games)} and ${formatCount(bracket.games.filter(hasScore).length, 'result')}. This can't be undone.`,
      confirmLabel: 'Delete',
    },
    sendRequest: () =>
      sendMutation(bracketsApi.deleteBracket, { params: { leagueId: league.id, bracketId: bracket.id } }),
    onRemoved(): void {
      showToast('Bracket deleted');
      openLeague(league.id);
    },
  };

  const editLabel = bracket?.hasEntrants ? 'Save bracket' : 'Start the knockout';
  return (
    <RemovableFormBody form={form} removal={removal} submitLabel={bracket ? editLabel : 'Create bracket'}>
      <TextField control={control} name="name" label="Bracket name" maxLength={LIMITS.nameLength} />
      <SeedFields form={form} {...source} />
      <Section title="Rounds">
        {roundIndexes.map((index) => (
          <RoundFields key={index} form={form} league={league} index={index} />
        ))}
        {entrantIds.length >= MIN_THIRD_PLACE_ENTRANTS && (
          <>
            <SwitchRow
              title={`Third-place ${terms.game}`}
              value={thirdPlaceName !== null}
              onChange={(isOn) =>
                form.setValue('thirdPlaceName', isOn ? DEFAULT_THIRD_PLACE_NAME : null, { shouldDirty: true })
              }
            />
            {thirdPlaceName !== null && (
              <TextField
                control={control}
                name="thirdPlaceName"
                label={`Name of the third-place ${terms.game}`}
                maxLength={LIMITS.nameLength}
              />
            )}
          </>
        )}
        {rounds.some(({ localStartAt }) => localStartAt !== null) && (
          <NumberField
            control={control}
            name="gameMinutes"
            label={`Minutes per ${terms.game}`}
            hint="From one start to the next at the same venue."
          />
        )}
      </Section>
    </RemovableFormBody>
  );
}

function StoredBracketFields({ bracketId, ...source }: BracketFormSource & { bracketId: string }): ReactNode {
  const query = useBracket(source.league.id, bracketId);
  return (
    <QueryBoundary query={query} notFound={{ title: 'Bracket not found' }}>
      {(bracket) => <BracketFields {...source} bracket={bracket} />}
    </QueryBoundary>
  );
}

export function BracketForm({ league, bracketId }: { league: LeagueDetail; bracketId: string | undefined }): ReactNode {
  // Never cached, so that the seeds start from the table as it is now.
  const query = useApiQuery(
    bracketsApi.listCandidates,
    { params: { leagueId: league.id } },
    { gcTime: 0, meta: UNSTORED_META },
  );
  return (
    <QueryBoundary query={query}>
      {(candidates) => {
        if (bracketId) return <StoredBracketFields league={league} candidates={candidates} bracketId={bracketId} />;
        if (candidates.entrants.length < 2)
          return <NotEnoughEntrants league={league} message="A bracket needs at least two." />;
        return <BracketFields league={league} candidates={candidates} />;
      }}
    </QueryBoundary>
  );
}
