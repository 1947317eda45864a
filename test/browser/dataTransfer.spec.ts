import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

const SPREADSHEET = [
  'My commute',
  'Date;Left;Arrived',
  '28/12/2026;08:10;08:40',
  '29/12/2026;08:10;08:45',
  '30/12/2026;08:10;08:50',
  '31/12/2026;08:10;',
].join('\n');

async function pickFile(app, buttonName, name, text) {
  await app.openTab('Settings');
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  const file = { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}

async function downloadFile(app, buttonName) {
  await app.openTab('Settings');
  const download = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  return readFile(await (await download).path(), 'utf8');
}

async function importSpreadsheet(app) {
  await pickFile(app, 'Import trips', 'log.csv', SPREADSHEET);
  await app.getField('Name').fill('Office');
  await app.getField('Target arrival').fill('09:00');
  await app.pressButton('Import 3 trips');
  await app.expectText('3 trips imported');
}

test.beforeEach(({ app }) => app.openApp());

test('a spreadsheet gives a leave time on a phone without destinations', async ({
  app,
}) => {
  await importSpreadsheet(app);
  await app.openTab('Today');
  await app.expectText('08:20');
  await app.expectText('From your 3 trips');
});

test('the preview lists a skipped row with its line and reason', async ({
  app,
}) => {
  await pickFile(app, 'Import trips', 'log.csv', SPREADSHEET);
  await app.expectText('Line 6');
  await app.expectText('No arrival time or duration');
});

test('the preview shows the chosen destination once', async ({ app }) => {
  await app.addDestination('Office', '09:00');
  await pickFile(app, 'Import trips', 'log.csv', SPREADSHEET);
  await app.expectText('3 trips to add');
  await expect(app.getText('Office')).toHaveCount(1);
});

test('a new destination needs a name', async ({ app }) => {
  await pickFile(app, 'Import trips', 'log.csv', SPREADSHEET);
  await app.getField('Name').fill(' ');
  await app.pressButton('Import 3 trips');
  await app.expectText('Enter a name');
});

test('an ambiguous date order is asked about', async ({ app }) => {
  const text = 'date,start,minutes\n03/04/2026,08:10,30';
  await pickFile(app, 'Import trips', 'log.csv', text);
  await app.pressButton('Month first');
  await app.expectText('Wed 4 Mar 2026');
});

test('an oversized file is refused', async ({ app }) => {
  await pickFile(app, 'Import trips', 'log.csv', 'x'.repeat(21 * 1024 * 1024));
  await app.expectText(/This file is over 20 MB/);
});

test('an import that could not be written can be tried again', async ({
  app,
}) => {
  await pickFile(app, 'Import trips', 'log.csv', SPREADSHEET);
  await app.setPanelCheckbox('Storage full', true);
  await app.pressButton('Import 3 trips');
  await app.expectText('Import not finished');
  await app.answerDialog('OK');
  await app.setPanelCheckbox('Storage full', false);
  await app.pressButton('Import 3 trips');
  await app.expectText('3 trips imported');
});

test('an import can be undone after a reload', async ({ app, page }) => {
  await importSpreadsheet(app);
  await page.reload();
  await app.openTab('Settings');
  await app.pressButton('Undo last import');
  await app.answerDialog('Undo import');
  await app.expectText('3 trips removed');
  await app.openTab('Today');
  await app.expectText('Add your first destination');
});

test('importing an export adds nothing', async ({ app }) => {
  await app.loadSampleTrips();
  const text = await downloadFile(app, 'Export as CSV');
  await pickFile(app, 'Import trips', 'export.csv', text);
  await app.expectText('Every trip in this file is already in Leeway.');
});

test('a backup restores on an empty phone', async ({ app, browser }) => {
  await importSpreadsheet(app);
  const text = await downloadFile(app, 'Back up');
  const newApp = new AppDriver(await browser.newPage());
  await newApp.openApp();
  await pickFile(newApp, 'Restore from backup', 'backup.json', text);
  await newApp.answerDialog('Restore');
  await newApp.expectText('Backup restored');
  await newApp.openTab('Today');
  await newApp.expectText('08:20');
  await newApp.page.close();
});

test('a file that is not a backup is refused', async ({ app }) => {
  await pickFile(app, 'Restore from backup', 'log.json', SPREADSHEET);
  await app.expectText(/This is not a Leeway backup/);
});
