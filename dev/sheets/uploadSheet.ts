import { setTimeout as sleep } from 'node:timers/promises';
import { sheetsApi } from '@homestand/domain/api/sheets';
import { isSheetProcessing, type ScoreSheet } from '@homestand/domain/sheets/sheet';
import type { ApiClient } from '../backend/ApiClient.ts';

const POLL_INTERVAL_MS = 50;

/** Polls until the server has stopped working on the sheet. */
export async function waitForSheet(client: ApiClient, gameId: string): Promise<ScoreSheet> {
  for (;;) {
    const sheet = await client.call(sheetsApi.getSheet, { params: { gameId } });
    if (!isSheetProcessing(sheet)) return sheet;
    await sleep(POLL_INTERVAL_MS);
  }
}

export function uploadSheet(client: ApiClient, gameId: string, photo: Buffer): Promise<ScoreSheet> {
  return client.call(sheetsApi.uploadSheet, { params: { gameId }, file: new Blob([new Uint8Array(photo)]) });
}

export async function readSheetPhoto(client: ApiClient, gameId: string, photo: Buffer): Promise<ScoreSheet> {
  await uploadSheet(client, gameId, photo);
  return waitForSheet(client, gameId);
}
