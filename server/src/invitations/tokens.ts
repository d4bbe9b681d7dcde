import { createHmac, hash } from 'node:crypto';
import type { Settings } from '../settings.ts';

/** 128 bits. Hexadecimal, because chat apps treat "_" and a trailing "-" as formatting. */
const TOKEN_LENGTH = 32;

/** Derived from the secret, so that a link can be shared again although the database holds only its hash. */
export function deriveToken({ jwtSecret }: Settings, invitationId: string): string {
  return createHmac('sha256', jwtSecret).update(`invitation:${invitationId}`).digest('hex').slice(0, TOKEN_LENGTH);
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

export function buildInvitationUrl({ publicUrl }: Settings, token: string): string {
  return `${publicUrl}/invite/${token}`;
}
