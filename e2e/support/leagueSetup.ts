import { submitSignInForm } from './actions.ts';
import { pressButtons } from './controls.ts';
import { createEmail } from './fixtures.ts';

const TEAM_LISTS = [
  'Ashford Town|Brook Rovers|Castle United|Dockside FC|Elm Park|Ferry Lane|Glebe Athletic|Hill Top|Ironworks|Royal Oak & Railway Tavern Social Club B',
  'Kings Arms|Lakeside|Mill Wanderers|Northgate|Old Boys|Park Rangers|Quarry Bank|Red Lion|Station Road',
  'Tanners|Union Street|Valley FC|Westfield|Yew Tree|Abbey Celtic|Bridge End|Canal Side',
].map((names) => names.replaceAll('|', '\n'));
const VENUE_NAMES = ['Mill Park 1', 'Mill Park 2', 'Harbour Field'];

/** From the welcome screen to the preview of a three-division schedule. onStep runs on each filled-in step. */
export async function completeSetupSteps(page, backend, onStep) {
  const getItemField = (item, name) => page.getByRole('group', { name: item }).getByRole('textbox', { name });

  await pressButtons(page, 'Create a league');
  await page.getByRole('heading', { name: 'What does your league play?' }).waitFor();
  await onStep('sport');
  await pressButtons(page, 'Football');
  await page.getByRole('textbox', { name: 'League name' }).fill('Harbour Sunday League');
  await onStep('details');
  await pressButtons(page, 'Create league');
  await submitSignInForm(page, backend, createEmail());

  for (const [index, name] of ['Premier', 'First', 'Second'].entries()) {
    if (index > 0) await pressButtons(page, 'Add a division');
    await getItemField(`Division ${index + 1}`, 'Name').fill(name);
  }
  await onStep('divisions');
  await pressButtons(page, 'Continue');

  for (const [index, list] of TEAM_LISTS.entries())
    await page.getByRole('textbox', { name: 'Teams in' }).nth(index).fill(list);
  await onStep('teams');
  await pressButtons(page, 'Add 27 teams');

  for (const [index, name] of VENUE_NAMES.entries()) {
    if (index > 0) await pressButtons(page, 'Add a venue');
    await getItemField(`Venue ${index + 1}`, 'Name').fill(name);
  }
  await getItemField('Venue 3', 'Note').fill('Park behind the clubhouse');
  await onStep('venues');
  await pressButtons(page, 'Continue');

  await page.getByRole('heading', { name: 'Days and times' }).waitFor();
  await onStep('schedule');
  await pressButtons(page, 'Preview schedule');
  await page.getByRole('button', { name: 'Publish' }).waitFor();
  await onStep('preview');
}
