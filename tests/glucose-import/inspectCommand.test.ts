import { spawnSync } from 'node:child_process';

function runCommand(...commandArguments) {
  return spawnSync('npm', ['run', '--silent', 'inspect:glucose', '--', ...commandArguments], {
    cwd: 'tests/fixtures/glucose',
    env: { ...process.env, TZ: 'Europe/London' },
    encoding: 'utf8',
  });
}

it('prints the readings of a file in the directory of the caller', () => {
  const { stdout } = runCommand(
    'libreview_ambiguous_date_order.csv',
    '--date-order',
    'month-first',
  );

  const { readings, skippedCount } = JSON.parse(stdout);
  expect(skippedCount).toBe(0);
  expect(readings).toHaveLength(12);
  expect(readings[0]).toEqual({
    takenAt: '2025-04-03T07:05:00.000Z',
    valueMgDl: expect.closeTo(93.6832, 4),
    sensorLimitFlag: null,
  });
});

it('fails with the cause where the app would ask', () => {
  expect(runCommand('libreview_ambiguous_date_order.csv')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/day and month.*--date-order/),
  });
});
