import type { Locator, Page, Route } from '@playwright/test';

import type { ErrorCode } from '@/api/schema';

import type { Member } from './member';
import { apiUrl, appUrl } from './settings';

type TabName = 'Home' | 'Locker' | 'Trends' | 'Ask' | 'Profile';

/** Drives the development entry point in Chromium. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  /** Sets a value that a stand-in reads with `getDevSetting`. Call it before `openScreen`. */
  async setDevSetting(name: string, value: string) {
    await this.page.addInitScript((item) => localStorage.setItem(`dev.${item.name}`, item.value), {
      name,
      value,
    });
  }

  /** Launches the app at `path`. With `member`, that member's session is stored first. */
  async openScreen(path: string, member?: Member) {
    if (member) {
      const session = { ...member.session, user: (await member.api.GET('/account')).data };
      // Any document of the app's origin gives access to its storage without starting the app.
      await this.page.goto('/metadata.json');
      await this.page.evaluate(
        (json) => localStorage.setItem('secure.session', json),
        JSON.stringify(session),
      );
    }
    await this.page.goto(path);
  }

  async openTab(name: TabName) {
    await this.page.getByRole('tab', { name }).click();
  }

  async pressButton(name: string | RegExp) {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async completeOnboarding() {
    await this.pressButton('Continue');
    await this.page.getByRole('checkbox').click();
    await this.pressButton('Accept and continue');
  }

  /** Screens stay mounted behind the current one, so hidden matches are left out. */
  findText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'))
      .first();
  }

  /** Presses `trigger` and answers the picker that it opens. */
  async chooseFiles(trigger: Locator, files: Parameters<Locator['setInputFiles']>[0]) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await trigger.click();
    await (await fileChooser).setFiles(files);
  }

  /** Returns the paths in the encrypted file cache, one on each line. */
  listCachedFiles() {
    return this.page.evaluate(async () => {
      const requests = await (await caches.open('files')).keys();
      return requests.map(({ url }) => new URL(url).pathname).join('\n');
    });
  }

  /** Airplane mode. The page cannot be reloaded meanwhile; for a cold start use `blockRequests`. */
  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  /** Leaves matching requests unanswered. A pattern is a method and path: `GET /reports/*`. */
  stallRequests(pattern: string) {
    return this.interceptRequests(pattern, () => undefined);
  }

  failRequests(pattern: string, status = 500, code: ErrorCode = 'internal_error', details = {}) {
    const headers = { 'Access-Control-Allow-Origin': appUrl };
    const json = { code, message: code, ...details };
    return this.interceptRequests(pattern, (route) => route.fulfill({ status, headers, json }));
  }

  /** Makes the server unreachable. */
  blockRequests() {
    return this.interceptRequests('* *', (route) => route.abort());
  }

  async restoreRequests() {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }

  private async interceptRequests(pattern: string, handleRoute: (route: Route) => unknown) {
    const expression = new RegExp(`^${pattern.replaceAll('*', '.*')}$`);
    await this.page.route(`${apiUrl}/**`, (route, request) =>
      expression.test(`${request.method()} ${new URL(request.url()).pathname}`)
        ? handleRoute(route)
        : route.fallback(),
    );
  }
}
