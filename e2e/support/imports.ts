import type { Phone } from './Phone';

export const PEOPLE_CSV = [
  'Name,Mobile,Write to',
  'Ann Reed,07700 900123,ann@example.com',
  'Tom Ashby,tbc,tom@example.com',
  ',07700 900125,',
  'Ann Reed,07700900123,',
].join('\n');

/** Opens Import from a tab, and picks a file that holds `content`. */
export async function pickCsv(phone: Phone, buttonName: string, content: string) {
  await phone.pressButton('Settings');
  await phone.pressButton(/^Import/);
  const fileChooserEvent = phone.page.waitForEvent('filechooser');
  await phone.pressButton(buttonName);
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({
    name: 'Old system.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
