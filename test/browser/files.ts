import type { Page } from '@playwright/test';
import { pressButton } from './phone';

/** Presses the button that opens the file picker, and picks a file with `content`. */
export async function pickFile(
  page: Page,
  buttonName: string,
  content: string | Buffer,
  name = 'statement.csv',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
