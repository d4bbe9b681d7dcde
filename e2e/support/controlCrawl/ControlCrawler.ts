import { isDeepStrictEqual } from 'node:util';
import { navigateInApp, waitUntilLoaded } from '../accessibility/navigation.ts';
import { ERROR_TITLE_PATTERN } from '../accessibility/screenGroups.ts';
import {
  countEffects,
  defineFindControls,
  getPageState,
  revealControl,
  serializeSession,
  serializeStores,
} from './pageState.ts';

/** A tab, the sheet that a control in it opens, and the confirmation that a control in the sheet opens. */
const MAX_PATH_LENGTH = 3;
const EFFECT_TIMEOUT_MS = 2_000;
/** POST requests that store nothing. */
const READ_ONLY_PATH_PATTERN = /\/preview$/;
const REFUSAL = { status: 503, json: { error: { code: 'unavailable', message: 'The crawl refuses writes.' } } };
/** Controls that are the same on every screen, and are pressed once per login. */
const SHARED_KEY_PATTERN =
  / in "(tablist Main|dialog (Account|Sign in to)|No access|Sign in needed)"$|"(Next month|Previous month|Hour|Minute)"/;
const CLOSING_KEY_PATTERN = /^button "(Back|Close|Cancel|Keep editing|Discard)"|"tablist Main"$/;
/** A chat message, whose options open on a long press. */
const LONG_PRESS_KEY_PATTERN = /^button "(@\*|You)" /;
const LONG_PRESS_MS = 600;
const UNREACHED = 'was not reached';
const UUID_PATTERN = /[\da-f]{8}-[\da-f-]{27}/g;

function getClickOptions(key) {
  return { delay: LONG_PRESS_KEY_PATTERN.test(key) ? LONG_PRESS_MS : 0 };
}

/** Omits ids and query values, except a set-up step, which selects another form. */
function getUrlKey(url) {
  return url.replace(UUID_PATTERN, 'id').replace(/(?<!step)=[^&]*/g, '');
}

/** Presses the controls of one page's screens. Writes are refused, so every screen sees the same data. */
export class ControlCrawler {
  pressCount = 0;
  failures = [];
  /** Controls that showed only after a combination of earlier presses. */
  unreachedControls = [];
  #sentWrites = new Set();
  #initialSession;
  #initialStores;
  #pageErrors = [];

  /** testedKeys holds the controls that need no further press with this login. */
  constructor(page, dataWords, testedKeys) {
    this.testedKeys = testedKeys;
    this.page = page;
    this.dataWords = dataWords;
  }

  async start() {
    const { page } = this;
    await page.addInitScript(countEffects);
    await page.addInitScript(defineFindControls, this.dataWords);
    await page.addInitScript(
      (items) => {
        if (window !== top) return;
        localStorage.clear();
        Object.assign(localStorage, items);
      },
      await page.evaluate(() =>
        Object.fromEntries(Object.entries(localStorage).filter(([key]) => /^(token|store:)/.test(key))),
      ),
    );
    page.on('pageerror', ({ message }) => this.#pageErrors.push(message));
    await page.route(`${page.network.url}/**`, (route) => {
      const request = route.request();
      // A read is no effect by itself, because hidden tabs load without a press.
      if (['GET', 'HEAD'].includes(request.method()) || READ_ONLY_PATH_PATTERN.test(request.url()))
        return route.fallback();
      // A set, so that a write that an outbox repeats does not count for a later press.
      this.#sentWrites.add(`${request.method()} ${request.url()}`);
      return route.fulfill(REFUSAL);
    });
    await this.#restartApp('/games');
  }

  /** Crawls `screens`, and each variant with a query string that they open, such as the edit form of a list's row. */
  async crawlScreens(screens) {
    const queue = [...screens];
    const urlKeys = new Set(screens.map(({ url }) => getUrlKey(url)));
    for (const screen of queue) {
      for (const url of await this.#crawlScreen(screen)) {
        if (!url.includes('?') || urlKeys.has(getUrlKey(url))) continue;
        urlKeys.add(getUrlKey(url));
        queue.push({ name: getUrlKey(url), url });
      }
    }
  }

  /** Depth first. A path is the keys of the presses that lead to a control, then its own. Returns the opened URLs. */
  async #crawlScreen({ name, url }) {
    const seenKeys = new Set();
    const openedUrls = [];
    // A restart also empties the outboxes.
    if ((await this.page.evaluate(serializeStores)) !== this.#initialStores) await this.#restartApp(url);
    else await this.#openScreen(url);
    const screenPathname = new URL(this.page.url()).pathname;
    const screenKey = getUrlKey(screenPathname);
    const isOnScreen = () => new URL(this.page.url()).pathname === screenPathname;

    const getTestedKey = (key) => (SHARED_KEY_PATTERN.test(key) ? key : `${screenKey} ${key}`);

    const pressNewControls = async (parentPath) => {
      const keys = (await this.#listKeys()).filter(
        (key) => !seenKeys.has(key) && !this.testedKeys.has(getTestedKey(key)),
      );
      for (const key of keys) seenKeys.add(key);
      // Closing controls go last, so that the others need no replay.
      keys.sort((first, second) => CLOSING_KEY_PATTERN.test(first) - CLOSING_KEY_PATTERN.test(second));
      for (const key of keys) {
        const path = [...parentPath, key];
        const failure = await this.#testControl(url, path, isOnScreen).catch(({ message }) => `failed: ${message}`);
        if (failure === UNREACHED) {
          this.unreachedControls.push(`${name} > ${path.join(' > ')}`);
          continue;
        }
        this.pressCount++;
        // Other controls are pressed again for each sport, because what they reveal differs.
        if (SHARED_KEY_PATTERN.test(key) || !isOnScreen()) this.testedKeys.add(getTestedKey(key));
        if (failure) this.failures.push(`${name} > ${path.join(' > ')}: ${failure}`);
        else if (!isOnScreen()) openedUrls.push(this.#getUrl());
        else if (path.length < MAX_PATH_LENGTH) await pressNewControls(path);
      }
    };
    await pressNewControls([]);
    return openedUrls;
  }

  /** Tries the cheapest reset first. Returns the failure's description, or undefined. */
  async #testControl(url, path, isOnScreen) {
    if ((await this.page.evaluate(serializeSession)) !== this.#initialSession) await this.#restartApp(url);
    const resets = [
      async () => isOnScreen() || this.#goBack(),
      () => this.#closeDialogs(),
      () => this.#openScreen(url),
      () => this.#restartApp(url),
    ];
    let failure = UNREACHED;
    for (const resetScreen of resets) {
      await resetScreen();
      const control = isOnScreen() && (await this.#replayPath(path));
      if (control) failure = await this.#pressControl(control, path.at(-1));
      // Earlier presses can cover a control or leave it nothing to do, so a failure must repeat after each reset.
      if (!failure) break;
    }
    const pageErrors = this.#pageErrors.splice(0);
    return pageErrors.length > 0 ? `raised ${pageErrors.join(', ')}` : failure;
  }

  /** Presses as little of `path` as is needed to show its last control, and returns that control or null. */
  async #replayPath(path) {
    if (path.length === 0) return null;
    const control = await this.#getControl(path.at(-1));
    if (control) return control;
    const parentControl = await this.#replayPath(path.slice(0, -1));
    if (!parentControl) return null;
    await this.#clickControl(parentControl, path.at(-2));
    return this.#getControl(path.at(-1));
  }

  async #pressControl(control, key) {
    const position = await control.evaluate(revealControl);
    if (!position) return 'is covered';
    const initialState = await this.#getState();
    await this.page.mouse.click(position.x, position.y, getClickOptions(key));

    const deadlineMs = Date.now() + EFFECT_TIMEOUT_MS;
    let state;
    do {
      await waitUntilLoaded(this.page);
      state = await this.#getState();
    } while (isDeepStrictEqual(state, initialState) && Date.now() < deadlineMs);

    const errorTitle = state.headings.find(
      (heading) => ERROR_TITLE_PATTERN.test(heading) && !initialState.headings.includes(heading),
    );
    if (errorTitle) return `opened "${errorTitle}"`;
    return isDeepStrictEqual(state, initialState) ? 'had no effect' : undefined;
  }

  async #clickControl(control, key = '') {
    const position = await control?.evaluate(revealControl);
    if (position) await this.page.mouse.click(position.x, position.y, getClickOptions(key));
    await waitUntilLoaded(this.page);
  }

  async #getState() {
    return { ...(await this.page.evaluate(getPageState)), writeCount: this.#sentWrites.size };
  }

  #getUrl() {
    const { pathname, search } = new URL(this.page.url());
    return pathname + search;
  }

  #listKeys() {
    return this.page.evaluate(() => [...window.findControls().keys()]);
  }

  async #getControl(key) {
    return (await this.page.evaluateHandle((mapKey) => window.findControls().get(mapKey), key)).asElement();
  }

  async #goBack() {
    const backKey = (await this.#listKeys()).find((key) => key.startsWith('button "Back"'));
    if (backKey) await this.#clickControl(await this.#getControl(backKey));
  }

  /** Returns false if a dialog stays open. */
  async #closeDialogs() {
    for (let attemptCount = 0; attemptCount <= MAX_PATH_LENGTH; attemptCount++) {
      const dialogKeys = (await this.#listKeys()).filter((key) => /in "(alert)?dialog /.test(key));
      if (dialogKeys.length === 0) return true;
      const closingKey = dialogKeys.find((key) => /^button "(Close|Cancel|Discard)"/.test(key)) ?? dialogKeys[0];
      await this.#clickControl(await this.#getControl(closingKey));
    }
    return false;
  }

  async #openScreen(url) {
    await this.#closeDialogs();
    await navigateInApp(this.page, url);
    // Leaving a changed form asks first.
    if (!(await this.#closeDialogs()) || this.#getUrl() !== url) await this.#restartApp(url);
  }

  async #restartApp(url) {
    await this.page.goto(url);
    this.page.pendingRequests.clear();
    this.#sentWrites.clear();
    await this.page.locator('#root [role=button]').first().waitFor({ state: 'attached' });
    await waitUntilLoaded(this.page);
    this.#initialSession = await this.page.evaluate(serializeSession);
    this.#initialStores = await this.page.evaluate(serializeStores);
  }
}
