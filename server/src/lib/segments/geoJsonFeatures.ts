import { encodePath } from '@staulotse/core/geometry';
import { segmentInputSchema } from '@staulotse/core/schemas/admin/segment';
import { idSchema } from '@staulotse/core/schemas/common';
import { segmentKindSchema, type Segment } from '@staulotse/core/schemas/segment';
import * as z from 'zod';
import { ApiError } from '../errors';
import { parseInput, parseJson } from '../validation';
import { getSegmentKind, parseGeometry } from './geoJsonGeometry';
import { createFeatureError, ImportError, parseWithReason } from './importError';
import { deriveSegmentId } from './segmentId';

/** A feature's segment. A property that the feature omits is undefined. */
export type ImportedSegment = Pick<Segment, 'id' | 'kind' | 'name' | 'geometry'> & Partial<Segment>;

/** GIS tools save an empty table cell as null or "", and a cell of digits as a number. */
function createCellSchema<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null | undefined> {
  return z
    .preprocess((value) => {
      const isScalar = ['string', 'number', 'boolean'].includes(typeof value);
      return isScalar ? String(value).trim() || null : value;
    }, schema.nullable())
    .optional();
}

const booleanCellSchema = createCellSchema(z.stringbool('must be true or false'));

const propertiesSchema = z.object({
  id: createCellSchema(idSchema),
  kind: createCellSchema(z.string().toLowerCase().pipe(segmentKindSchema)),
  name: segmentInputSchema.shape.name,
  road: createCellSchema(segmentInputSchema.shape.road.unwrap()),
  direction: createCellSchema(segmentInputSchema.shape.direction.unwrap()),
  oppositeSegmentId: createCellSchema(idSchema),
  hazard: booleanCellSchema,
  active: booleanCellSchema,
});

const featureSchema = z.object({
  id: createCellSchema(idSchema),
  properties: propertiesSchema,
  geometry: z.unknown(),
});

const featureNameSchema = z.object({ properties: propertiesSchema.pick({ name: true }) });

const documentSchema = z.discriminatedUnion(
  'type',
  [
    z.object({
      type: z.literal('FeatureCollection'),
      features: z.array(z.unknown()).min(1, 'must have at least one feature'),
    }),
    z.looseObject({ type: z.literal('Feature') }),
  ],
  'must be a GeoJSON FeatureCollection or Feature',
);

function parseFeature(feature: unknown): ImportedSegment {
  const { id, properties, geometry } = parseInput(featureSchema, feature, 'feature');
  const path = parseGeometry(geometry);
  const kind = getSegmentKind(path);
  if (properties.kind && properties.kind !== kind) {
    throw new ApiError(
      'invalid_input',
      `kind must be "${kind}" for this geometry, got "${properties.kind}"`,
    );
  }
  return {
    ...properties,
    id: properties.id ?? id ?? deriveSegmentId({ ...properties, kind }),
    kind,
    geometry: encodePath(path),
    hazard: properties.hazard ?? undefined,
    active: properties.active ?? undefined,
  };
}

/** Throws a 400 error that names the first invalid feature and the cause. */
export function parseSegmentFeatures(fileContent: Uint8Array): ImportedSegment[] {
  const document = parseWithReason('invalid_file', () =>
    parseInput(documentSchema, parseJson(fileContent, 'file'), 'file'),
  );
  const features = document.type === 'Feature' ? [document] : document.features;
  return features.map((feature, index) => {
    try {
      return parseFeature(feature);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const name = featureNameSchema.safeParse(feature).data?.properties.name;
      const reason = error instanceof ImportError ? error.details.reason : undefined;
      throw createFeatureError({ index, name }, error.message, name ? reason : 'invalid_name');
    }
  });
}
