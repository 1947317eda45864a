import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const inputDirectory = mkdtempSync(join(tmpdir(), 'leeway-csv-'));
afterAll(() => rmSync(inputDirectory, { recursive: true }));

function runScript(scriptName, rows, ...options) {
  const filePath = join(inputDirectory, 'trips.csv');
  writeFileSync(filePath, ['departed,minutes', ...rows].join('\n'));
  const scriptPath = join(__dirname, '..', scriptName);
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', scriptPath, filePath, ...options],
    { encoding: 'utf8' },
  );
}

describe('read-csv', () => {
  test('prints trips on stdout and skipped rows on stderr', () => {
    expect(
      runScript('readCsv.ts', ['2024-08-14 08:02,20', '2024-08-15 08:02,n/a']),
    ).toMatchObject({
      status: 0,
      stdout: '2024-08-14T08:02\t20\n',
      stderr: 'Line 3 skipped: “n/a” is not a duration\n',
    });
  });

  test('fails on an ambiguous date order and names the option', () => {
    expect(runScript('readCsv.ts', ['03/04/2024 08:02,20'])).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/^Line 2: .*--date-order/),
    });
  });

  test('applies --date-order', () => {
    const rows = ['03/04/2024 08:02,20'];
    const { stdout } = runScript(
      'readCsv.ts',
      rows,
      '--date-order=month-first',
    );
    expect(stdout).toBe('2024-03-04T08:02\t20\n');
  });
});

describe('backtest', () => {
  const rows = [30, 35, 40, 36, 50, 45].map(
    (minutes, index) => `2024-08-1${index}T08:00,${minutes}`,
  );

  test.each([
    ['80', { predictions: 3, late: 2, spareMinutes: 4 }],
    ['90', { predictions: 3, late: 1, spareMinutes: 4.5 }],
  ])('ends with the JSON summary at level %s', (level, expectedSummary) => {
    const { stdout } = runScript('backtest.ts', rows, '--level', level);
    expect(JSON.parse(stdout.trim().split('\n').at(-1))).toEqual(
      expectedSummary,
    );
  });

  test('rejects an unknown level', () => {
    expect(runScript('backtest.ts', rows, '--level', '85')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('--level 80|90|95'),
    });
  });
});
