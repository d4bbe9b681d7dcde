/** Shown before an account is deleted, and in the privacy policy. */
export const DELETION_EFFECTS = [
  'Your email address, name, username, followed teams, alerts and roles are deleted.',
  'Your messages, direct chats, stories and likes are deleted for everyone.',
  "Game results stay, without a link to you. A league's own rosters stay too: its staff can remove you from them.",
  'Pickup groups keep your results and payments under the name "Former member".',
];
