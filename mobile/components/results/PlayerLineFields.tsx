import { useState, type ReactNode } from 'react';
import type { ResultDetails } from '@homestand/domain/results/gameResult';
import { getDraftScore } from '@homestand/domain/results/resultDraft';
import { StatLinesEditor } from '@/components/statistics/StatLinesEditor';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import type { ResultFieldsProps } from '@/hooks/useResultForm';

export function PlayerLineFields({ storedResult: { game, settings }, draft, onChange }: ResultFieldsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(draft.statLines.length > 0);
  const { homeScore = 0, awayScore = 0 } = getDraftScore(draft);
  const [homeHits, awayHits] = draft.hits;
  const resultDetails: ResultDetails = homeHits === null || awayHits === null ? {} : { hits: [homeHits, awayHits] };
  return (
    <Section title="Players" detail="Optional">
      {isExpanded ? (
        <StatLinesEditor
          game={{ ...game, homeScore, awayScore, periodScores: draft.periodScores, resultDetails, forfeitedBy: null }}
          settings={settings}
          value={draft.statLines}
          onChange={(statLines) => onChange({ ...draft, statLines })}
        />
      ) : (
        <Button
          variant="outlined"
          icon="people-outline"
          label="Add player statistics"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
