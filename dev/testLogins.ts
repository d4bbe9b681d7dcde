/** Accounts that the demo data creates. They sign in like any other, with a code from the local mailbox. */
export const TEST_LOGINS = {
  staff: 'staff@homestand.test',
  captain: 'captain@homestand.test',
  fan: 'fan@homestand.test',
  organiser: 'organiser@homestand.test',
  teamAdmin: 'myteam@homestand.test',
  operator: 'operator@homestand.test',
} as const;
