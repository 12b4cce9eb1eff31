import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';

import { expect } from '@playwright/test';

import { getBinaryPath, PYTHON_PATH, SERVER_DIRECTORY } from '../../dev/scripts/paths';

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return String(port);
}

/** The real server on a temporary database, with a mail catcher. */
export class Backend {
  url: string;
  private inboxUrl: string;
  private environment: Record<string, string>;
  private mailProcess;
  private serverProcess;
  private serverExit;
  private replies;

  /** With `demoLanguage`, the database holds the demo and the simulator runs. */
  async start(demoLanguage?: string) {
    const [smtpPort, inboxPort] = [await findFreePort(), await findFreePort()];
    this.inboxUrl = `http://127.0.0.1:${inboxPort}`;
    this.mailProcess = spawn(getBinaryPath('maildev'), [
      '--ip',
      '127.0.0.1',
      '--smtp',
      smtpPort,
      '--web',
      inboxPort,
      '--silent',
    ]);
    this.serverProcess = spawn(
      PYTHON_PATH,
      ['-m', 'dev.temporary_server', smtpPort, demoLanguage ? '--demo' : '--no-demo'],
      {
        cwd: SERVER_DIRECTORY,
        env: { ...process.env, DEMO_LANGUAGE: demoLanguage },
        stdio: ['pipe', 'pipe', 'inherit'],
      },
    );
    this.serverExit = once(this.serverProcess, 'exit');
    this.replies = createInterface(this.serverProcess.stdout)[Symbol.asyncIterator]();
    ({ url: this.url, environment: this.environment } = await this.readReply());
  }

  async stop() {
    this.mailProcess.kill();
    this.serverProcess.stdin.end();
    await this.serverExit;
  }

  /** For state that the API cannot reach, such as the passage of time. */
  async executeSql(statement: string) {
    this.serverProcess.stdin.write(`${JSON.stringify(statement)}\n`);
    const { error } = await this.readReply();
    if (error) throw new Error(error);
  }

  runCommand(commandArguments: string[], input?: string) {
    const options = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...this.environment }, input };
    return execFileSync(PYTHON_PATH, ['-m', 'plantroom', ...commandArguments], options).toString();
  }

  /** Waits for a mail to `recipient` whose subject matches, and returns the newest one. */
  async receiveMail(recipient: string, subjectPattern: RegExp) {
    let mail;
    await expect(async () => {
      const mails = await (await fetch(`${this.inboxUrl}/email`)).json();
      mail = mails.findLast(
        ({ to, subject }) => to[0].address === recipient && subjectPattern.test(subject),
      );
      expect(mail).toBeDefined();
    }).toPass({ timeout: 20_000 });
    return mail;
  }

  async downloadAttachment(mail) {
    const response = await fetch(
      `${this.inboxUrl}/email/${mail.id}/attachment/${mail.attachments[0].generatedFileName}`,
    );
    return Buffer.from(await response.arrayBuffer());
  }

  private async readReply() {
    const { value, done } = await this.replies.next();
    if (done) throw new Error('dev.temporary_server exited; see its error output above');
    return JSON.parse(value);
  }
}
