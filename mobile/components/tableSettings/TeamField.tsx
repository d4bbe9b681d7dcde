import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { DivisionStandings } from '@homestand/domain/standings/standings';
import { SelectField } from '@/components/forms/SelectField';
import type { ControlProps } from '@/components/forms/TextField';
import { Crest } from '@/components/teams/Crest';
import { ListRow } from '@/components/ui/ListRow';

/** Picks one of the season's teams, or only shows the team when isFixed. */
export function TeamField<Values extends FieldValues, Output>({
  divisions,
  isFixed,
  ...controlProps
}: ControlProps<Values, Output> & { divisions: DivisionStandings[]; isFixed: boolean }): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController(controlProps);
  const options = divisions.flatMap(({ name, rows }) =>
    rows.map(({ team }) => ({
      value: team.id,
      label: team.name,
      subtitle: name,
      leading: <Crest owner={team} size={28} />,
    })),
  );
  const fixedOption = isFixed && options.find((option) => option.value === value);
  return fixedOption ? (
    <ListRow title={fixedOption.label} subtitle={fixedOption.subtitle} leading={fixedOption.leading} />
  ) : (
    <SelectField<string>
      label="Team"
      options={options}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  );
}
