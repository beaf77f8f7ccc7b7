import { spawnSync } from 'node:child_process';

function runCheck(apiUrl: string | undefined) {
  return spawnSync(
    process.execPath,
    [require.resolve('./check-release-settings')],
    {
      env: { STANDFAST_API_URL: apiUrl },
      encoding: 'utf8',
    },
  );
}

it('exits with 0 for an https URL', () => {
  expect(runCheck('https://standfast.example.org').status).toBe(0);
});

it.each([
  undefined,
  'http://standfast.example.org',
  'standfast.example.org',
  'https://',
])('exits with 1 and names the setting for %p', apiUrl => {
  const { status, stderr } = runCheck(apiUrl);

  expect(status).toBe(1);
  expect(stderr).toContain('STANDFAST_API_URL must be an https URL');
});
