import { KMH_PER_MPS, normalizeFix, type LocationFix } from '@staulotse/core/locationFix';
import { coordinateSchema, instantSchema } from '@staulotse/core/schemas/common';
import { hazardSpotSchema, type HazardSpot } from '@staulotse/core/schemas/hazard';
import { parse as parseCsv } from 'csv-parse/sync';
import * as z from 'zod';
import { getErrorMessage } from '@server/lib/errors';
import { parseInput, parseJson } from '@server/lib/validation';

export interface TraceFix extends LocationFix {
  /** As the trace spells it. */
  time: string;
}

// No column reaches 1,000 in a usable fix, so a comma is a decimal comma.
const numberCellSchema = z
  .string()
  .regex(/^[+-]?\d*[.,]?\d+(e[+-]?\d+)?$/i, 'must be a number')
  .transform((text) => Number(text.replace(',', '.')));

const optionalNumberCellSchema = z.preprocess((text) => text || null, numberCellSchema.nullable());

const traceRowSchema = z.object({
  time: z
    .string()
    .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
    .pipe(instantSchema),
  lat: numberCellSchema.pipe(coordinateSchema.shape.lat),
  lng: numberCellSchema.pipe(coordinateSchema.shape.lng),
  gpsSpeedKmh: optionalNumberCellSchema,
  accuracy: optionalNumberCellSchema,
  headingDeg: optionalNumberCellSchema,
});
const COLUMN_NAMES = Object.keys(traceRowSchema.shape);

function matchColumnNames(header: string[]): (string | undefined)[] {
  const matchedNames = header.map((cell) =>
    COLUMN_NAMES.find((name) => name.toLowerCase() === cell.toLowerCase().replace(/[\s_-]/g, '')),
  );
  for (const name of COLUMN_NAMES) {
    if (matchedNames.filter((matchedName) => matchedName === name).length !== 1) {
      throw new Error(
        `the first line must name the column ${name} once, got "${header.join(',')}"`,
      );
    }
  }
  return matchedNames;
}

function parseTraceRow(cells: Record<string, string>): TraceFix {
  const { time, lat, lng, gpsSpeedKmh, accuracy, headingDeg } = parseInput(traceRowSchema, cells);
  const fix = normalizeFix({
    lat,
    lng,
    accuracyM: accuracy,
    speedMps: gpsSpeedKmh === null ? null : gpsSpeedKmh / KMH_PER_MPS,
    headingDeg,
    timestampMs: Date.parse(time),
  });
  return { ...fix, time: cells.time };
}

export function parseTrace(fileContent: Buffer): TraceFix[] {
  let previousTimestampMs = 0;
  const fixes = parseCsv<TraceFix, Record<string, string>>(fileContent, {
    bom: true,
    delimiter: /[,;\t]/.exec(fileContent.toString())?.[0],
    record_delimiter: ['\r\n', '\n', '\r'],
    columns: matchColumnNames,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    on_record(cells, { lines }) {
      try {
        const fix = parseTraceRow(cells);
        if (fix.timestampMs < previousTimestampMs) {
          throw new Error(`time must not be before the previous row's, got '${fix.time}'`);
        }
        previousTimestampMs = fix.timestampMs;
        return fix;
      } catch (error) {
        throw new Error(`line ${lines}: ${getErrorMessage(error)}`);
      }
    },
  });
  if (fixes.length === 0) throw new Error('the trace must have at least one fix');
  return fixes;
}

export function parseHazardSpots(fileContent: Buffer): HazardSpot[] {
  const schema = z.array(hazardSpotSchema, 'must be an array of hazard spots');
  const hazardSpots = parseInput(schema, parseJson(fileContent, 'the file'), 'the file');
  const ids = hazardSpots.map(({ id }) => id);
  const duplicateId = ids.find((id, index) => ids.indexOf(id) < index);
  if (duplicateId) throw new Error(`id must be unique, got '${duplicateId}' more than once`);
  return hazardSpots;
}
