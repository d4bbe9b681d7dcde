import sharp from 'sharp';
import { storiesApi } from '@homestand/domain/api/stories';

export const HOUR_MS = 3_600_000;

export function createSolidImage(background = '#336699', width = 90, height = 160) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function postStory(author, leagueId, body = {}, image = createSolidImage()) {
  const file = new Blob([await image.jpeg().toBuffer()]);
  return author.call(storiesApi.createStory, { params: { leagueId }, body, file });
}
