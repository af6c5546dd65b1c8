import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { DrawStep } from './DrawStep';
import { EntrantsStep, findEntrantCountProblem, isClubRequired } from './EntrantsStep';
import { FormatStep } from './FormatStep';
import { ReviewStep } from './ReviewStep';
import { TypeStep } from './TypeStep';
import { ProgressBar } from '../../../components/tournaments/ProgressBar';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Dialog } from '../../../components/ui/Dialog';
import { Hint } from '../../../components/ui/Hint';
import { Column } from '../../../components/ui/Layout';
import { Screen } from '../../../components/ui/Screen';
import { useGroup } from '../../../hooks/queries/groups';
import { useCreateTournament } from '../../../hooks/queries/tournaments';
import { useBackInterception } from '../../../hooks/useBackInterception';
import { useProfileId } from '../../../stores/authStore';
import { isEligible } from '../EntrantPicker';
import { SeePlansButton } from '../SeePlansButton';

const STEPS = [
  { Step: TypeStep, title: 'Name it and pick a type' },
  { Step: FormatStep, title: 'How long is each match?' },
  { Step: EntrantsStep, title: 'Who’s playing?', findProblem: findEntrantCountProblem },
  { Step: DrawStep, title: 'How is the draw made?' },
  { Step: ReviewStep, title: 'Ready to invite?', findProblem: findEntrantCountProblem },
];

/** Returns the form's `values` without the choices that its type and format rule out. */
function buildDraft(values, members) {
  const eligibleIds = members
    .filter((member) => isEligible(member, values.format))
    .map((member) => member.profile_id);
  return {
    ...values,
    entrant_ids: values.entrant_ids.filter((id) => eligibleIds.includes(id)),
    group_size: values.type === 'group_champ' ? values.group_size : null,
  };
}

/** One form over several steps. Every kind of Back returns one step and keeps the choices. */
export function CreationWizard({ groupId, options, members }) {
  const navigation = useNavigation();
  const profileId = useProfileId();
  const isOwner = useGroup(groupId).data?.owner_id === profileId;
  const createMutation = useCreateTournament();
  const [stepIndex, setStepIndex] = useState(0);
  const [exitAction, setExitAction] = useState(null);
  const form = useForm({
    defaultValues: {
      group_id: groupId,
      name: '',
      type: 'knockout',
      format: 'r3',
      entrant_ids: [],
      seeding: 'random',
      group_size: options.default_group_size,
    },
  });
  const draft = buildDraft(useWatch({ control: form.control }), members);
  const limits = options.types.find(({ type }) => type === draft.type);
  const { Step, title, findProblem } = STEPS[stepIndex];
  const problem = findProblem?.(draft, limits);
  const isLastStep = stepIndex === STEPS.length - 1;

  useBackInterception(form.formState.isDirty, (action) => {
    if (stepIndex > 0) setStepIndex(stepIndex - 1);
    else setExitAction(action);
  });

  const submitStep = form.handleSubmit(() => {
    Keyboard.dismiss();
    if (!isLastStep) return setStepIndex(stepIndex + 1);
    return createMutation.mutate(draft, {
      onSuccess: ({ id }) => navigation.replace('Tournament', { tournamentId: id }),
    });
  });

  const header = (
    <Column gap="sm">
      <ProgressBar value={stepIndex + 1} total={STEPS.length} />
      <AppText variant="label" color="secondaryText">
        Step {stepIndex + 1} of {STEPS.length}
      </AppText>
      <AppText role="heading" aria-live="polite" variant="title">
        {title}
      </AppText>
    </Column>
  );

  return (
    <Screen
      title="Create tournament"
      footer={
        <>
          {problem && <Hint>{problem}</Hint>}
          {problem && isOwner && isClubRequired(draft, limits) && (
            <SeePlansButton reason="entrants" variant="secondary" />
          )}
          <Button
            label={isLastStep ? 'Send invitations' : 'Continue'}
            trailingIcon={isLastStep ? undefined : 'arrowRight'}
            isDisabled={Boolean(problem)}
            isPending={createMutation.isPending}
            onPress={submitStep}
          />
        </>
      }
    >
      <Step
        header={header}
        control={form.control}
        draft={draft}
        options={options}
        members={members}
        onChange={(name, value) => form.setValue(name, value, { shouldDirty: true })}
      />
      {exitAction && (
        <Dialog
          icon="delete"
          title="Discard this tournament?"
          message="Your choices will be lost. Nobody has been invited yet."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => navigation.dispatch(exitAction)}
          onCancel={() => setExitAction(null)}
        />
      )}
    </Screen>
  );
}
