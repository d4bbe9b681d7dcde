import { useState, type ReactNode } from 'react';
import { findMissingProfileStep } from '@homestand/domain/users/profile';
import type { User } from '@homestand/domain/users/user';
import { NotificationsDeniedBanner } from '@/components/alerts/NotificationsDeniedBanner';
import { FollowSettings } from '@/components/following/FollowSettings';
import { Field } from '@/components/forms/Field';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { Sheet } from '@/components/ui/Sheet';
import { changeTheme } from '@/services/session';
import { closeAccountSheet, useAccountSheet, type AccountSheetMode } from '@/store/accountSheet';
import { usePreferences } from '@/store/preferences';
import { useCurrentUser } from '@/store/session';
import { LegalLinks } from './LegalLinks';
import { MyLeagues } from './MyLeagues';
import { OperatorLinks } from './OperatorLinks';
import { PrivacyLinks } from './PrivacyLinks';
import { ProfileRow } from './ProfileRow';
import { SignInForm } from './SignInForm';
import { SignOutButton } from './SignOutButton';
import { TermsForm } from './TermsForm';
import { UsernameForm } from './UsernameForm';
import { UsernameRow } from './UsernameRow';

const THEME_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

function AccountSettings(): ReactNode {
  const user = useCurrentUser();
  const theme = usePreferences((state) => state.theme);
  return (
    <>
      {user ? <ProfileRow user={user} /> : <SignInForm />}
      {user && <UsernameRow username={user.username} />}
      <NotificationsDeniedBanner />
      <Field label="Theme">
        <PillSwitch label="Theme" options={THEME_OPTIONS} value={theme} onChange={changeTheme} />
      </Field>
      <MyLeagues />
      <FollowSettings />
      {user?.isOperator && <OperatorLinks />}
      {user && <PrivacyLinks />}
      {user && <SignOutButton />}
      <LegalLinks />
    </>
  );
}

const STEPS = {
  account: { title: 'Account', children: <AccountSettings /> },
  signIn: { title: 'Sign in to continue', children: <SignInForm onSignedIn={closeAccountSheet} /> },
  profileSignIn: { title: 'Sign in to continue', children: <SignInForm /> },
  username: { title: 'Choose a username', children: <UsernameForm /> },
  terms: { title: 'Before your first post', children: <TermsForm /> },
};

function findStepName(mode: AccountSheetMode, user: User | null): keyof typeof STEPS | null {
  if (mode === 'account' || mode === 'signIn') return mode;
  return user ? findMissingProfileStep(user, mode) : 'profileSignIn';
}

/** Mounted once, in the root layout, so that signing in leaves the screen beneath it as it was. */
export function AccountSheet(): ReactNode {
  const { isOpen, mode } = useAccountSheet();
  const user = useCurrentUser();
  const stepName = findStepName(mode, user);
  // The last step stays on screen while the sheet closes.
  const [shownStepName, setShownStepName] = useState(stepName ?? 'account');
  if (stepName && stepName !== shownStepName) setShownStepName(stepName);
  const subtitle =
    shownStepName === 'account' && !user ? 'Sign in for alerts, chat and your teams on every phone.' : undefined;
  return <Sheet isOpen={isOpen} onClose={closeAccountSheet} subtitle={subtitle} {...STEPS[shownStepName]} />;
}
