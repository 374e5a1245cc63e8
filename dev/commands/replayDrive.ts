import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEFAULT_SETTINGS, HAZARD_DISTANCES_M } from '@staulotse/core/schemas/profile';
import { getErrorMessage } from '@server/lib/errors';
import { parseHazardSpots, parseTrace } from '../drive/replayInput';
import { replayTrace } from '../drive/replayTrace';

const USAGE = 'Usage: npm run drive:replay -- --trace CSV --hazards JSON [--hazard-distance-m 500]';

async function loadFile<Value>(
  filePath: string,
  parseContent: (fileContent: Buffer) => Value,
): Promise<Value> {
  try {
    // npm runs scripts in the repository root and reports the caller's directory in INIT_CWD.
    return parseContent(await readFile(path.resolve(process.env.INIT_CWD ?? '', filePath)));
  } catch (error) {
    throw new Error(`${filePath}: ${getErrorMessage(error)}`);
  }
}

function parseHazardDistanceM(text: string): number {
  const distanceM = HAZARD_DISTANCES_M.find((option) => option === Number(text));
  if (distanceM) return distanceM;
  throw new Error(
    `--hazard-distance-m must be one of ${HAZARD_DISTANCES_M.join(', ')}, got ${text}`,
  );
}

try {
  const { values } = parseArgs({
    options: {
      trace: { type: 'string' },
      hazards: { type: 'string' },
      'hazard-distance-m': { type: 'string', default: String(DEFAULT_SETTINGS.hazardDistanceM) },
    },
  });
  if (!values.trace || !values.hazards) throw new Error(USAGE);
  const warnings = replayTrace(
    await loadFile(values.trace, parseTrace),
    await loadFile(values.hazards, parseHazardSpots),
    parseHazardDistanceM(values['hazard-distance-m']),
  );
  for (const { fix, hazardId, distanceM } of warnings) {
    // Rounds down, so that a warning at 499.6 m does not appear to be at the limit of 500 m.
    console.log(JSON.stringify({ time: fix.time, hazardId, distanceM: Math.floor(distanceM) }));
  }
} catch (error) {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
}
