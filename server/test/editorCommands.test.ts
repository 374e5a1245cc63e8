import { execFile } from 'node:child_process';
import sql from 'sql-template-tag';
import { expect, it, onTestFinished } from 'vitest';
import { runQuery } from '@server/lib/db/client';
import { ANNA, requestSignIn, signInNewEditor } from './editorRequests';

const EMAIL_OPTION = ['--email', ANNA.email];
const CREATE_OPTIONS = [...EMAIL_OPTION, '--name', ANNA.name];

function runCommand(commandName, options, standardInput = '') {
  const nodeArguments = ['--import', 'tsx', `server/src/commands/${commandName}.ts`, ...options];
  const env = { DATABASE_URL: process.env.DATABASE_URL };
  return new Promise((resolve) => {
    const child = execFile(process.execPath, nodeArguments, { env }, (_error, _stdout, stderr) =>
      resolve({ exitCode: child.exitCode, stderr: stderr.trim() }),
    );
    child.stdin.end(standardInput);
  });
}

it.each(['', '\n', '\r\n'])(
  'creates an editor from a password that ends with %j',
  async (lineEnd) => {
    await runCommand('createEditor', CREATE_OPTIONS, ANNA.password + lineEnd);

    expect((await requestSignIn(ANNA)).status).toBe(200);
  },
);

it('refuses a short password without printing it', async () => {
  expect(await runCommand('createEditor', CREATE_OPTIONS, 'secret')).toEqual({
    exitCode: 1,
    stderr: 'password must have 8 to 128 characters, got 6',
  });
});

it('refuses a second editor with the same email', async () => {
  await signInNewEditor();

  expect((await runCommand('createEditor', CREATE_OPTIONS, 'other-password')).stderr).toMatch(
    'already exists',
  );
});

it('names the migration command when a table is missing', async () => {
  await runQuery(sql`ALTER TABLE editors RENAME TO renamed_editors`);
  onTestFinished(() => runQuery(sql`ALTER TABLE renamed_editors RENAME TO editors`));

  expect((await runCommand('removeEditor', EMAIL_OPTION)).stderr).toMatch('npm run db:migrate');
});

it('replaces the password', async () => {
  await signInNewEditor();
  await runCommand('resetEditorPassword', EMAIL_OPTION, 'new-password');

  expect((await requestSignIn(ANNA)).status).toBe(401);
  expect((await requestSignIn({ ...ANNA, password: 'new-password' })).status).toBe(200);
});

it.each(['resetEditorPassword', 'removeEditor'])(
  "%s ends the editor's session",
  async (commandName) => {
    const { request } = await signInNewEditor();
    await runCommand(commandName, EMAIL_OPTION, 'new-password');

    expect((await request('GET', '/statuses')).status).toBe(401);
  },
);

it.each(['resetEditorPassword', 'removeEditor'])(
  '%s names an unknown email',
  async (commandName) => {
    expect(await runCommand(commandName, EMAIL_OPTION, 'new-password')).toEqual({
      exitCode: 1,
      stderr: `No editor has the email ${ANNA.email}`,
    });
  },
);
