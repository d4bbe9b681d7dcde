/** Shown where the user accepts the terms, and on the terms page. */
export const COMMUNITY_RULES = [
  'No harassment, threats, hate or bullying.',
  'No sexual, violent or illegal content, and no spam.',
  "Don't share other people's photos or details without their permission.",
  'There is no tolerance for objectionable content or abusive users: content is removed and accounts are suspended.',
];
