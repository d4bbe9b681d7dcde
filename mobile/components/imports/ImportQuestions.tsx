import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { DEFAULT_ENCODING, ENCODING_LABELS, type Encoding } from '@homestand/domain/imports/encodings';
import type { ImportQuestion, ImportReport } from '@homestand/domain/imports/importReport';
import { listDivisionOptions, listDivisionTeams, type LeagueDetail } from '@homestand/domain/leagues/league';
import { Field } from '@/components/forms/Field';
import { SelectField } from '@/components/forms/SelectField';
import type { RowOption } from '@/components/ui/OptionSheet';
import { PillSwitch } from '@/components/ui/PillSwitch';
import type { StepProps } from './ImportStep';

const DATE_ORDER_OPTIONS = [
  { value: 'dmy', label: 'Day first' },
  { value: 'mdy', label: 'Month first' },
] as const;
const FUTURE_MONTH_COUNT = 12;
const MONTH_OPTION_COUNT = 240;

interface Choice {
  label: string;
  options: RowOption<string>[];
}

function listMonthOptions(): RowOption<string>[] {
  return Array.from({ length: MONTH_OPTION_COUNT }, (_value, index) => {
    const month = dayjs().add(FUTURE_MONTH_COUNT - index, 'month');
    return { value: month.format('YYYY-MM'), label: month.format('MMMM YYYY') };
  });
}

function getChoice(option: ImportQuestion['option'], league: LeagueDetail): Choice {
  if (option === 'firstMonth') return { label: 'First month', options: listMonthOptions() };
  const divisionOptions = listDivisionOptions(league);
  if (option === 'divisionId') return { label: 'Division', options: divisionOptions };
  return {
    label: 'Team',
    options: divisionOptions.flatMap(({ value, label }) =>
      listDivisionTeams(league, value).map((team) => ({ value: team.id, label: team.name, subtitle: label })),
    ),
  };
}

/** Encodings that leave bytes of the sample undecoded come last. */
function listEncodingOptions({ encodingSamples }: ImportReport): RowOption<Encoding>[] {
  const getRank = (sample: string): number => Number(sample.includes('\ufffd'));
  return [...encodingSamples]
    .sort((first, second) => getRank(first.sample) - getRank(second.sample))
    .map(({ encoding, sample }) => ({ value: encoding, label: sample, subtitle: ENCODING_LABELS[encoding] }));
}

/** What the file leaves open. Answered questions stay, so that a wrong answer can be changed. */
export function ImportQuestions({
  controller: { changeOptions },
  draft: { questions, options, report },
  league,
}: Omit<StepProps, 'profile'> & { league: LeagueDetail }): ReactNode {
  const sheetQuestion = report.question?.option === 'sheetName' ? report.question : undefined;
  const encodingQuestion = report.question?.option === 'encoding' ? report.question : undefined;
  // Another encoding renames the columns whose names are not ASCII.
  const asciiMapping = /[^ -~]/.test(JSON.stringify(options.columnMapping ?? {})) ? undefined : options.columnMapping;
  return (
    <>
      {report.encodingSamples.length > 0 && (
        <SelectField
          label="Spelling"
          hint={
            encodingQuestion?.message ?? 'Words from your file. If the letters look wrong, choose another spelling.'
          }
          options={listEncodingOptions(report)}
          value={encodingQuestion ? undefined : (options.encoding ?? DEFAULT_ENCODING)}
          onChange={(encoding) => changeOptions({ encoding, columnMapping: asciiMapping })}
        />
      )}
      {report.sheetNames.length > 1 && (
        <SelectField
          label="Sheet"
          hint={sheetQuestion?.message}
          options={report.sheetNames.map((name) => ({ value: name, label: name }))}
          value={sheetQuestion ? undefined : report.sheetName}
          onChange={(sheetName) => changeOptions({ sheetName, columnMapping: undefined, hasHeaderRow: undefined })}
        />
      )}
      {questions
        .filter(({ option }) => option !== 'sheetName' && option !== 'encoding')
        .map(({ option, message }) =>
          option === 'dateOrder' ? (
            <Field key={option} label={message}>
              <PillSwitch
                label="Date order"
                options={DATE_ORDER_OPTIONS}
                value={options.dateOrder}
                onChange={(dateOrder) => changeOptions({ dateOrder })}
              />
            </Field>
          ) : (
            <SelectField<unknown>
              key={option}
              {...getChoice(option, league)}
              hint={message}
              value={options[option]}
              onChange={(value) => changeOptions({ [option]: value })}
            />
          ),
        )}
    </>
  );
}
