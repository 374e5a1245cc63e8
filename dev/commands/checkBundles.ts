// Verifies the output of `expo export`: no development code, a bytecode budget and one font.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { runCommand } from '@server/commands/runCommand';
import { REPOSITORY_DIRECTORY } from '../stack/environment';

const EXPORT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile/dist');
const MAX_BYTECODE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|server|mobile\/test)\/|\/react-native-web\//;

interface PlatformExport {
  bundle: string;
  assets: { ext: string }[];
}

async function readExportedJson<Content>(relativePath: string): Promise<Content> {
  return JSON.parse(await readFile(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

async function checkBundle(platform: string, { bundle, assets }: PlatformExport): Promise<string> {
  const { sources } = await readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/mobile/index.tsx')) {
    throw new Error(`The ${platform} source map must list the entry /mobile/index.tsx`);
  }
  const forbiddenSource = sources.find((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSource)
    throw new Error(`The ${platform} bundle must not contain ${forbiddenSource}`);

  const { size } = await stat(path.join(EXPORT_DIRECTORY, bundle));
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, got ${size}`,
    );
  }
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  if (fontCount !== 1) throw new Error(`The ${platform} export must have 1 font, got ${fontCount}`);
  return `${platform}: ${size} bytes of bytecode from ${sources.length} modules, none from dev/`;
}

await runCommand(async () => {
  const { fileMetadata } = await readExportedJson<{ fileMetadata: Record<string, PlatformExport> }>(
    'metadata.json',
  );
  const summaries = await Promise.all(
    ['ios', 'android'].map((platform) => checkBundle(platform, fileMetadata[platform])),
  );
  return summaries.join('\n');
});
