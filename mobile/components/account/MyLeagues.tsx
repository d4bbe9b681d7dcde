import type { ReactNode } from 'react';
import { getSportRules } from '@homestand/domain/sports/registry';
import { Field } from '@/components/forms/Field';
import { Crest } from '@/components/teams/Crest';
import { ListRow } from '@/components/ui/ListRow';
import { SeparatedRows } from '@/components/ui/SeparatedRows';
import { useStaffLeagues } from '@/hooks/useLeagueSetup';
import { getManagePath } from '@/services/management';
import { navigateFromAccountSheet } from '@/services/navigation';

export function MyLeagues(): ReactNode {
  return (
    <Field label="My leagues">
      <SeparatedRows>
        {useStaffLeagues().map((league) => (
          <ListRow
            key={league.id}
            leading={<Crest owner={league} size={28} />}
            title={league.name}
            subtitle={getSportRules(league.sport).name}
            onPress={() => navigateFromAccountSheet(getManagePath(league.id))}
          />
        ))}
        <ListRow
          icon="add-circle-outline"
          title="Create a league"
          onPress={() => navigateFromAccountSheet('/new-league')}
        />
      </SeparatedRows>
    </Field>
  );
}
