import { Info } from 'luxon';
import sql from 'sql-template-tag';
import { test } from '../support/accessibility/screenGroups.ts';
import { ControlCrawler } from '../support/controlCrawl/ControlCrawler.ts';
import { CRAWL_GROUPS } from '../support/controlCrawl/crawlGroups.ts';
import { expect } from '../support/fixtures.ts';

const NAMES_QUERY = sql`SELECT name FROM leagues UNION SELECT name FROM teams UNION SELECT name FROM players
  UNION SELECT name FROM divisions UNION SELECT name FROM venues UNION SELECT concat_ws(' ', display_name, username) FROM users`;

/** The words by which the rows of one list differ. */
async function listDataWords(backend) {
  const rows = await backend.context.database.queryRows(NAMES_QUERY);
  const dateWords = ['short', 'long'].flatMap((length) => [...Info.weekdays(length), ...Info.months(length)]);
  return [...new Set([...rows.flatMap(({ name }) => name.match(/\p{L}{2,}/gu) ?? []), ...dateWords])];
}

const testedKeysByLogin = {};

// Tall, so that a virtualised list renders more kinds of row.
test.use({ viewport: { width: 390, height: 1000 } });

for (const [groupName, group] of Object.entries(CRAWL_GROUPS)) {
  test(`${groupName}: every control has an effect`, async ({ openScreenGroup, backend }) => {
    const { page, screens } = await openScreenGroup(group);
    const testedKeys = (testedKeysByLogin[group.login ?? 'staff'] ??= new Set());
    const crawler = new ControlCrawler(page, await listDataWords(backend), testedKeys);
    await crawler.start();
    await crawler.crawlScreens(screens);

    console.log(`${groupName}: ${crawler.pressCount} controls pressed`);
    for (const description of crawler.unreachedControls) console.log(`  not reached: ${description}`);
    expect(crawler.pressCount).toBeGreaterThan(0);
    expect(crawler.failures).toEqual([]);
  });
}
