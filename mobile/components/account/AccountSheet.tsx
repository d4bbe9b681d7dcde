import type { ReactNode } from 'react';
import { NotificationsDeniedBanner } from '@/components/alerts/NotificationsDeniedBanner';
import { FollowSettings } from '@/components/following/FollowSettings';
import { Field } from '@/components/forms/Field';
import { Button } from '@/components/ui/Button';
import { PillSwitch } from '@/components/ui/PillSwitch';
import { Sheet } from '@/components/ui/Sheet';
import { changeTheme, signOut } from '@/services/session';
import { closeAccountSheet, useAccountSheet } from '@/store/accountSheet';
import { usePreferences } from '@/store/preferences';
import { useCurrentUser } from '@/store/session';
import { MyLeagues } from './MyLeagues';
import { OperatorLinks } from './OperatorLinks';
import { ProfileRow } from './ProfileRow';
import { SignInForm } from './SignInForm';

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
      <NotificationsDeniedBanner />
      <Field label="Theme">
        <PillSwitch label="Theme" options={THEME_OPTIONS} value={theme} onChange={changeTheme} />
      </Field>
      <MyLeagues />
      <FollowSettings />
      {user?.isOperator && <OperatorLinks />}
      {user && <Button variant="outlined" icon="log-out-outline" label="Sign out" onPress={() => void signOut()} />}
    </>
  );
}

/** Mounted once, in the root layout, so that signing in leaves the screen beneath it as it was. */
export function AccountSheet(): ReactNode {
  const { isOpen, mode } = useAccountSheet();
  return (
    <Sheet isOpen={isOpen} onClose={closeAccountSheet} title={mode === 'signIn' ? 'Sign in to continue' : 'Account'}>
      {mode === 'signIn' ? <SignInForm onSignedIn={closeAccountSheet} /> : <AccountSettings />}
    </Sheet>
  );
}
