import { execFile } from 'node:child_process';
import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { REPOSITORY_DIRECTORY } from './environment';
import { findExecutable } from './executables';
import { startProcess, waitUntilServing, type ManagedProcess } from './processes';

export interface Nginx {
  origin: string;
  /** The self-signed certificate for `localhost`, in PEM format. */
  certificate: string;
  nginxProcess: ManagedProcess;
  stop: () => Promise<void>;
}

async function createCertificate(outputDirectory: string): Promise<string> {
  const opensslArguments =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1 -subj /CN=localhost ' +
    '-addext subjectAltName=DNS:localhost -keyout privkey.pem -out fullchain.pem';
  await promisify(execFile)('openssl', opensslArguments.split(' '), { cwd: outputDirectory });
  return readFile(path.join(outputDirectory, 'fullchain.pem'), 'utf8');
}

/** Runs deploy/nginx.conf on loopback. Only its addresses and file paths are replaced. */
export async function startNginx(webPort: number): Promise<Nginx> {
  const executablePath = findExecutable('nginx');
  if (!executablePath) throw new Error('nginx must be on PATH');
  const directory = await mkdtemp(path.join(tmpdir(), 'staulotse-nginx-'));
  // Under root, the nginx workers run as www-data and must reach the cache.
  await chmod(directory, 0o755);
  const certificate = await createCertificate(directory);
  const [httpPort, httpsPort] = [await getPort(), await getPort()];
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((name) => `${name}_temp_path ${directory}/${name};`)
    .join(' ');

  const config = (await readFile(path.join(REPOSITORY_DIRECTORY, 'deploy/nginx.conf'), 'utf8'))
    .replace(
      / (\/run|\/var\/(log|lib)\/nginx|\/etc\/letsencrypt\/live\/[^/]+)\//g,
      ` ${directory}/`,
    )
    .replace('http {', `http { ${temporaryPaths}`)
    .replace(/listen \[::\].*/g, '')
    .replace('listen 80', `listen 127.0.0.1:${httpPort}`)
    .replace('listen 443', `listen 127.0.0.1:${httpsPort}`)
    .replace('127.0.0.1:3000;', `127.0.0.1:${webPort};`);
  const configPath = path.join(directory, 'nginx.conf');
  await writeFile(configPath, config);

  const nginxProcess = startProcess({
    name: 'nginx',
    executablePath,
    commandArguments: ['-c', configPath, '-e', 'stderr', '-g', 'daemon off;'],
  });
  await waitUntilServing(nginxProcess, `http://127.0.0.1:${httpPort}`);
  return {
    origin: `https://localhost:${httpsPort}`,
    certificate,
    nginxProcess,
    stop: async () => {
      await nginxProcess.stop();
      await rm(directory, { recursive: true });
    },
  };
}
