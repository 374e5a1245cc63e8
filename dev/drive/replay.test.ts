import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildHazardSpot } from '../testing/builders';
import { parseHazardSpots, parseTrace } from './replayInput';
import { replayTrace } from './replayTrace';
import { DEMO_MOTORWAY_PATH, simulateDrive } from './simulatedDrive';

const TRACE = `time,lat,lng,gpsSpeedKmh,accuracy,headingDeg,obdSpeedKmh
2027-03-01T06:00:00Z,48.275,14.3,90,4.5,0,88
2027-03-01T06:00:05Z,48.276,14.3,90,4.5,0,
2027-03-01T06:00:10Z,48.277,14.3,90,4.5,0,88
`;

async function runReplayCommand(trace, extraArguments = []) {
  const directory = await mkdtemp(path.join(tmpdir(), 'drive-replay-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'trace.csv'), trace);
  await writeFile(path.join(directory, 'hazards.json'), JSON.stringify([buildHazardSpot()]));
  const fileArguments = ['--trace', 'trace.csv', '--hazards', 'hazards.json'];
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/commands/replayDrive.ts', ...fileArguments, ...extraArguments],
    { env: { ...process.env, INIT_CWD: directory } },
  );
}

describe('drive:replay', () => {
  it('prints one JSON line per warning', async () => {
    const { stdout } = await runReplayCommand(TRACE);

    expect(stdout).toBe('{"time":"2027-03-01T06:00:05Z","hazardId":"hazard-1","distanceM":444}\n');
  });

  it('applies --hazard-distance-m', async () => {
    const { stdout } = await runReplayCommand(TRACE, ['--hazard-distance-m', '1000']);

    expect(JSON.parse(stdout).distanceM).toBe(555);
  });

  it('exits with the file, the line and the value of an invalid cell', async () => {
    await expect(runReplayCommand(TRACE.replace('48.276', 'n/a'))).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining("trace.csv: line 3: lat must be a number, got 'n/a'"),
    });
  });
});

describe('replayTrace', () => {
  it('warns once before each hazard along a winding road with a fix every 5 s', () => {
    const fixes = simulateDrive(DEMO_MOTORWAY_PATH, 100).filter((_, index) => index % 5 === 0);
    const hazardSpots = fixes
      .slice(3)
      .map(({ lat, lng, timestampMs }) => buildHazardSpot({ id: String(timestampMs), lat, lng }));

    const warnings = replayTrace(fixes, hazardSpots, 500);

    expect(warnings.map(({ hazardId }) => hazardId).sort()).toEqual(
      hazardSpots.map(({ id }) => id),
    );
    expect(warnings.filter(({ fix, hazardId }) => fix.timestampMs >= Number(hazardId))).toEqual([]);
  });
});

describe('parseTrace', () => {
  it.each([
    ['a byte order mark and CRLF', `\uFEFF${TRACE.replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', TRACE.replaceAll(',', ';').replaceAll('.', ',')],
    ['spaces and empty lines', TRACE.replaceAll(',', ' , ').replaceAll('\n', '\n\n')],
    ['another spelling of a column name', TRACE.replace('gpsSpeedKmh', 'GPS_SPEED_KMH')],
  ])('reads a file with %s', (_, trace) => {
    expect(parseTrace(Buffer.from(trace))).toEqual(parseTrace(Buffer.from(TRACE)));
  });

  it('reads a UTC offset without a colon', () => {
    const [fix] = parseTrace(Buffer.from(TRACE.replace('06:00:00Z', '07:00:00+0100')));

    expect(fix.timestampMs).toBe(Date.parse('2027-03-01T06:00:00Z'));
  });

  it('reads an empty or negative value as unknown', () => {
    const [fix] = parseTrace(Buffer.from(TRACE.replace('90,4.5,0', ',4.5,-1')));

    expect(fix).toMatchObject({ speedMps: null, headingDeg: null });
  });

  it.each([
    ['must name the column lng once', TRACE.replace('lng', 'longitude')],
    ['line 2: lat must be a number between -90 and 90', TRACE.replace('48.275', '148.275')],
    ['line 2: time must be an ISO 8601 instant', TRACE.replace('06:00:00Z', '06:00:00')],
    ["line 3: time must not be before the previous row's", TRACE.replace('06:00:05', '05:00:05')],
    ['must have at least one fix', ''],
  ])('fails with "%s"', (expectedMessage, trace) => {
    expect(() => parseTrace(Buffer.from(trace))).toThrow(expectedMessage);
  });
});

describe('parseHazardSpots', () => {
  it.each([
    ['must be an array of hazard spots', buildHazardSpot()],
    ['0.lat must be a number', [buildHazardSpot({ lat: null })]],
    ["id must be unique, got 'hazard-1'", [buildHazardSpot(), buildHazardSpot()]],
  ])('fails with "%s"', (expectedMessage, content) => {
    expect(() => parseHazardSpots(Buffer.from(JSON.stringify(content)))).toThrow(expectedMessage);
  });
});
