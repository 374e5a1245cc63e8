import { encodePath } from '@staulotse/core/geometry';
import { segmentInputSchema, type ImportFailure } from '@staulotse/core/schemas/admin/segment';
import { idSchema } from '@staulotse/core/schemas/common';
import { segmentKindSchema, type Segment } from '@staulotse/core/schemas/segment';
import * as z from 'zod';
import { parseInput, parseJson } from '../validation';
import { getSegmentKind, parseGeometry } from './geoJsonGeometry';
import { createFeatureError, ImportError, parseWithReason } from './importError';
import { deriveSegmentId } from './segmentId';

/** A feature's segment. A property that the feature omits is undefined. */
export type ImportedSegment = Pick<Segment, 'id' | 'kind' | 'name' | 'geometry'> & Partial<Segment>;

const documentSchema = z.discriminatedUnion(
  'type',
  [
    z.object({
      type: z.literal('FeatureCollection'),
      features: z.array(z.unknown(), 'must have at least one feature').min(1),
    }),
    z.looseObject({ type: z.literal('Feature') }),
  ],
  'must be a GeoJSON FeatureCollection or Feature',
);

// A feature without properties is then refused for its missing name.
const featureSchema = z.looseObject({ properties: z.looseObject({}) }).catch({ properties: {} });
type Feature = z.infer<typeof featureSchema>;

const fieldSchemas = segmentInputSchema.shape;
const kindSchema = z.string('must be a string').toLowerCase().pipe(segmentKindSchema);
const booleanSchema = z.stringbool({
  truthy: ['true', '1', 'yes', 'ja', 'wahr'],
  falsy: ['false', '0', 'no', 'nein', 'falsch'],
  error: 'must be true or false',
});

/** GIS tools save an empty table cell as null or "", and a cell of digits as a number. */
function normalizeCell(value: unknown): unknown {
  const isScalar = ['string', 'number', 'boolean'].includes(typeof value);
  return isScalar ? String(value).trim() || null : value;
}

/** Ignores case, because a layer that was a shapefile or KML has "NAME" or "Name". */
function getCell({ properties }: Feature, propertyName: keyof Segment): unknown {
  if (propertyName in properties) return normalizeCell(properties[propertyName]);
  const [, value] =
    Object.entries(properties).find(([key]) => key.toLowerCase() === propertyName.toLowerCase()) ??
    [];
  return normalizeCell(value);
}

function parseFeature(feature: Feature): ImportedSegment {
  function parseOptionalProperty<Output>(
    propertyName: keyof Segment,
    schema: z.ZodType<Output>,
    reason: ImportFailure['reason'],
  ): Output | null | undefined {
    const cell = getCell(feature, propertyName);
    if (cell === null || cell === undefined) return cell;
    return parseWithReason(reason, () => parseInput(schema, cell, propertyName));
  }

  const name = parseOptionalProperty('name', fieldSchemas.name, 'invalid_name');
  if (!name)
    throw new ImportError('the property name is missing or empty', { reason: 'invalid_name' });

  const path = parseGeometry(feature.geometry);
  const kind = getSegmentKind(path);
  const declaredKind = parseOptionalProperty('kind', kindSchema, 'invalid_kind');
  if (declaredKind && declaredKind !== kind) {
    const message = `kind must be "${kind}" for this geometry, got "${declaredKind}"`;
    throw new ImportError(message, { reason: 'invalid_kind' });
  }

  const road = parseOptionalProperty('road', fieldSchemas.road, 'invalid_road');
  const direction = parseOptionalProperty('direction', fieldSchemas.direction, 'invalid_direction');
  const id =
    getCell(feature, 'id') ??
    normalizeCell(feature.id) ??
    deriveSegmentId({ kind, road, name, direction });
  return {
    id: parseWithReason('invalid_id', () => parseInput(idSchema, id, 'id')),
    kind,
    name,
    road,
    direction,
    geometry: encodePath(path),
    oppositeSegmentId: parseOptionalProperty('oppositeSegmentId', idSchema, 'invalid_opposite'),
    hazard: parseOptionalProperty('hazard', booleanSchema, 'invalid_boolean') ?? undefined,
    active: parseOptionalProperty('active', booleanSchema, 'invalid_boolean') ?? undefined,
  };
}

/** Throws a 400 error that names the first invalid feature and the cause. */
export function parseSegmentFeatures(fileContent: Uint8Array): ImportedSegment[] {
  const document = parseWithReason('invalid_file', () =>
    parseInput(documentSchema, parseJson(fileContent, 'file'), 'file'),
  );
  const features = z
    .array(featureSchema)
    .parse(document.type === 'Feature' ? [document] : document.features);
  return features.map((feature, index) => {
    try {
      return parseFeature(feature);
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      const name = fieldSchemas.name.safeParse(getCell(feature, 'name')).data;
      throw createFeatureError({ index, name }, error.message, error.details.reason);
    }
  });
}
