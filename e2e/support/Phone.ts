import { expect, type Page, type WebSocketRoute } from '@playwright/test';

export interface Credentials {
  email: string;
  password: string;
}

type Role = Parameters<Page['getByRole']>[0];

/** One device: a browser context that runs the dev entry. */
export class Phone {
  private isOffline = false;
  private readonly sockets: WebSocketRoute[] = [];

  constructor(readonly page: Page) {}

  /** Going offline cuts only the API, so that the app can still be restarted, as on a phone. */
  async connectTo(apiUrl: string) {
    await this.page.addInitScript((url) => localStorage.setItem('fanlight.apiUrl', url), apiUrl);
    await this.page.route(`${apiUrl}/**`, (route) =>
      this.isOffline ? route.abort('internetdisconnected') : route.continue(),
    );
    await this.page.routeWebSocket(/realtime/, (socket) => {
      if (this.isOffline) {
        void socket.close();
      } else {
        this.sockets.push(socket.connectToServer(), socket);
      }
    });
  }

  async setOffline(isOffline: boolean) {
    this.isOffline = isOffline;
    await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
    await this.page.evaluate(
      (eventName) => window.dispatchEvent(new Event(eventName)),
      isOffline ? 'offline' : 'online',
    );
  }

  async returnToForeground() {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  async submitCredentials({ email, password }: Credentials) {
    await this.fillField('E-mail', email);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
  }

  async signIn(credentials: Credentials) {
    await this.submitCredentials(credentials);
    await expect(this.getControl('tab', 'Diary')).toBeVisible();
  }

  /** A string must equal the whole accessible name. */
  getControl(role: Role, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Skips the screens and sheets that are covered by another. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *):visible'));
  }

  pressControl(role: Role, name: string | RegExp) {
    return this.getControl(role, name).click();
  }

  pressButton(name: string | RegExp) {
    return this.pressControl('button', name);
  }

  fillField(label: string, text: string) {
    return this.getControl('textbox', label).or(this.getControl('searchbox', label)).fill(text);
  }

  openTab(name: 'Diary' | 'Pipeline' | 'People' | 'Properties' | 'Tasks') {
    return this.pressControl('tab', new RegExp(`^${name}`));
  }

  async openQuickAdd(choice: 'Appointment' | 'Task' | 'Person' | 'Property' | 'Deal' | 'Note') {
    await this.pressButton('Quick add');
    await this.pressButton(choice);
  }

  /** `time` is "HH:mm", at a multiple of five minutes. */
  async pickTime(fieldLabel: string, time: string) {
    const [hour, minute] = time.split(':');
    await this.pressButton(new RegExp(`^${fieldLabel}:`));
    await this.pressControl('radio', `Hour ${hour}`);
    await this.pressControl('radio', `Minute ${minute}`);
    await this.pressButton('Done');
  }
}
