import type { ReactNode } from 'react';
import { usersApi } from '@homestand/domain/api/users';
import { COMMUNITY_RULES } from '@homestand/domain/safety/communityRules';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { BulletList } from '@/components/ui/BulletList';
import { useApiForm } from '@/hooks/useApiForm';
import { saveProfile } from '@/services/profile';
import { LegalLinks } from './LegalLinks';

export function TermsForm(): ReactNode {
  const form = useApiForm({
    schema: usersApi.updateCurrentUser.body,
    defaultValues: { hasAcceptedTerms: true },
    onSubmit: saveProfile,
  });
  return (
    <>
      <BulletList items={COMMUNITY_RULES} />
      <LegalLinks />
      <SubmitButton form={form} label="Accept the terms" />
    </>
  );
}
