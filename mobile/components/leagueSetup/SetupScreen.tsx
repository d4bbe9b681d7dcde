import type { ComponentType, ReactNode } from 'react';
import { capitalizeText } from '@homestand/domain/common/text';
import { getSportRules } from '@homestand/domain/sports/registry';
import { AddCompetitorsForm } from '@/components/competitors/AddCompetitorsForm';
import { BoutScheduleChoices } from '@/components/competitors/BoutScheduleChoices';
import { StepProgress } from '@/components/forms/StepProgress';
import { LeagueStaffScreen } from '@/components/leagues/LeagueStaffScreen';
import { ScheduleGenerator } from '@/components/schedule/ScheduleGenerator';
import { AddTeamsForm } from './AddTeamsForm';
import { DivisionsForm } from './DivisionsForm';
import {
  CREATION_STEP_COUNT,
  getEntrantsTerm,
  openSetupStep,
  SETUP_STEP_COUNT,
  SETUP_STEPS,
  type SetupFormProps,
  type SetupStep,
} from './setupSteps';
import { VenuesForm } from './VenuesForm';

const FORMS_BY_STEP: Record<SetupStep, ComponentType<SetupFormProps>> = {
  divisions: DivisionsForm,
  teams: AddTeamsForm,
  venues: VenuesForm,
  schedule: ScheduleGenerator,
};

const COMPETITOR_FORMS_BY_STEP = { ...FORMS_BY_STEP, teams: AddCompetitorsForm, schedule: BoutScheduleChoices };

function StepForm({ step, ...props }: SetupFormProps & { step: SetupStep }): ReactNode {
  const Form = (getSportRules(props.league.sport).hasCompetitors ? COMPETITOR_FORMS_BY_STEP : FORMS_BY_STEP)[step];
  return <Form {...props} />;
}

export function SetupScreen({ stepName }: { stepName?: string }): ReactNode {
  const step = SETUP_STEPS.find((name) => name === stepName) ?? 'divisions';
  const stepIndex = SETUP_STEPS.indexOf(step);
  const nextStep = SETUP_STEPS[stepIndex + 1];

  return (
    <LeagueStaffScreen title={(rules) => capitalizeText(step === 'teams' ? getEntrantsTerm(rules) : step)}>
      {(league) => (
        <>
          <StepProgress stepIndex={CREATION_STEP_COUNT + stepIndex} stepCount={SETUP_STEP_COUNT} />
          <StepForm step={step} league={league} onContinue={nextStep && (() => openSetupStep(league.id, nextStep))} />
        </>
      )}
    </LeagueStaffScreen>
  );
}
