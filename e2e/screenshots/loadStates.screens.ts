import { captureScreen } from './captureScreen';
import { expect, test } from '../support/fixtures';

const LIST_TABS = ['Pipeline', 'People', 'Properties', 'Tasks'] as const;

// The preview's SQLite runs in a worker, so these two functions control every query.
function suspendDatabase() {
  Worker.prototype.postMessage = () => {};
}

function failDatabase() {
  Worker.prototype.postMessage = () => {
    throw new Error('disk I/O error');
  };
}

test('lists that are loading', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin);
  await phone.page.evaluate(suspendDatabase);

  for (const tab of LIST_TABS) {
    await phone.openTab(tab);
    await expect(phone.getControl('progressbar', 'Loading')).toBeVisible();
    await captureScreen(phone, `${tab.toLowerCase()}-loading`);
  }
});

test('lists that failed to load', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin);
  await phone.page.evaluate(failDatabase);

  for (const tab of LIST_TABS) {
    await phone.openTab(tab);
    await expect(phone.getText('That didn’t load')).toBeVisible();
    await captureScreen(phone, `${tab.toLowerCase()}-load-error`);
  }
});

test('a database that does not open', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.addInitScript(failDatabase);
  await phone.page.reload();

  await expect(phone.getText('Something went wrong')).toBeVisible();
  await captureScreen(phone, 'crash');
});
