import { decodePath } from '@staulotse/core/geometry';
import { buildMotorwaySegments, DORNACH, TREFFLING } from '@staulotse/dev/testing/builders';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../db/client';
import { findSegmentsByIds, listSegments, upsertSegments } from '../db/segments';
import { importSegments } from './importSegments';

const POSITIONS = [TREFFLING, DORNACH].map(({ lat, lng }) => [lng, lat]);

const buildLine = (coordinates) => ({ type: 'LineString', coordinates });

function buildFeature({ properties, geometry = buildLine(POSITIONS), id } = {}) {
  return { type: 'Feature', id, properties: { name: 'Voestbrücke', ...properties }, geometry };
}

function importFeatures(features, prefix = '') {
  const text = prefix + JSON.stringify({ type: 'FeatureCollection', features });
  return runTransaction((runInTransaction) => importSegments(Buffer.from(text), runInTransaction));
}

describe('accepted files', () => {
  it.each([
    ['a byte order mark', {}, '\uFEFF'],
    ['elevation values', { geometry: buildLine(POSITIONS.map((position) => [...position, 266])) }],
    [
      'a one-part MultiLineString',
      { geometry: { type: 'MultiLineString', coordinates: [POSITIONS] } },
    ],
    ['extra properties', { properties: { '@id': 'way/1', lanes: 2 } }],
    ['empty cells', { properties: { id: null, kind: '', oppositeSegmentId: '', hazard: null } }],
  ])('reads the same path from a file with %s', async (_description, feature, prefix = '') => {
    await importFeatures([buildFeature(feature)], prefix);

    expect(decodePath((await listSegments())[0].geometry)).toEqual([TREFFLING, DORNACH]);
  });

  it.each([
    ['a7-1', { id: 'way/42', properties: { id: 'a7-1' } }],
    ['42', { id: 42 }],
    ['section-a7-voestbruecke-nord', { properties: { road: 'A7', direction: 'Nord' } }],
  ])('assigns the id %s', async (expectedId, feature) => {
    await importFeatures([buildFeature(feature)]);

    expect(await listSegments()).toMatchObject([{ id: expectedId }]);
  });

  it.each([
    [1, true],
    ['TRUE', true],
    ['Ja', true],
    ['false', false],
    ['nein', false],
    [0, false],
  ])('reads hazard %j as %s', async (hazard, expectedHazard) => {
    await importFeatures([buildFeature({ properties: { hazard } })]);

    expect(await listSegments()).toMatchObject([{ hazard: expectedHazard }]);
  });

  it('reads property names in any letter case', async () => {
    const properties = { name: undefined, Name: 'Dornach', ID: 'a7-1', ROAD: 'A7' };

    await importFeatures([buildFeature({ properties })]);

    expect(await listSegments()).toMatchObject([{ id: 'a7-1', name: 'Dornach', road: 'A7' }]);
  });

  it.each([
    [127, '127'],
    ['Treffling\u00A0–\r\n Dornach', 'Treffling – Dornach'],
  ])('reads the name %j as %j', async (name, expectedName) => {
    await importFeatures([buildFeature({ properties: { name } })]);

    expect(await listSegments()).toMatchObject([{ name: expectedName }]);
  });

  it('renames a segment whose id is a row number', async () => {
    await importFeatures([buildFeature({ id: 0 })]);

    await importFeatures([buildFeature({ id: 0, properties: { name: 'Dornach' } })]);

    expect(await listSegments()).toMatchObject([{ id: '0', name: 'Dornach' }]);
  });

  it('imports a Point as a hotspot', async () => {
    await importFeatures([
      buildFeature({ geometry: { type: 'Point', coordinates: POSITIONS[0] } }),
    ]);

    expect(await listSegments()).toMatchObject([{ kind: 'hotspot' }]);
  });

  it('creates no duplicate on a second import', async () => {
    await importFeatures([buildFeature()]);

    expect(await importFeatures([buildFeature()])).toEqual({ createdCount: 0, updatedCount: 1 });
  });

  it('keeps the stored value of an omitted property', async () => {
    await upsertSegments(buildMotorwaySegments());

    await importFeatures([buildFeature({ id: 'south-1' })]);

    expect(await findSegmentsByIds(['south-1'])).toMatchObject([
      { road: 'A7', oppositeSegmentId: 'north-1' },
    ]);
  });

  it('makes a new opposite link mutual and unlinks the previous opposite', async () => {
    await upsertSegments(buildMotorwaySegments());

    await importFeatures([
      buildFeature({ id: 'bypass', properties: { oppositeSegmentId: 'north-1' } }),
    ]);

    expect(await findSegmentsByIds(['north-1'])).toMatchObject([{ oppositeSegmentId: 'bypass' }]);
    expect(await findSegmentsByIds(['south-1'])).toMatchObject([{ oppositeSegmentId: null }]);
  });
});

describe('refused files', () => {
  it.each([
    [
      'latitude and longitude are swapped',
      { geometry: buildLine(POSITIONS.map((position) => position.toReversed())) },
    ],
    [
      'coordinates are projected',
      {
        geometry: buildLine([
          [71_000, 352_000],
          [72_000, 353_000],
        ]),
      },
    ],
    [
      'coordinates must have exactly one part',
      { geometry: { type: 'MultiLineString', coordinates: [POSITIONS, POSITIONS] } },
    ],
    ['coordinates.0 must be a number', { geometry: { type: 'Point', coordinates: ['14', 48] } }],
    ['geometry must be a Point or a LineString', { geometry: null }],
    ['kind must be "section"', { properties: { kind: 'hotspot' } }],
    [
      'oppositeSegmentId must name another segment',
      { properties: { oppositeSegmentId: 'missing' } },
    ],
    ['id "first" is also used by feature 1', { id: 'first' }],
  ])('writes nothing and reports "%s"', async (expectedCause, feature) => {
    const result = importFeatures([buildFeature({ id: 'first' }), buildFeature(feature)]);

    await expect(result).rejects.toThrow(`Feature 2 "Voestbrücke": ${expectedCause}`);
    expect(await listSegments()).toEqual([]);
  });

  it.each([
    ['invalid_name', { properties: { name: null } }],
    ['invalid_id', { id: 'x'.repeat(201) }],
    ['invalid_kind', { properties: { kind: 'hotspot' } }],
    ['invalid_kind', { properties: { kind: 'bridge' } }],
    ['invalid_road', { properties: { road: 'x'.repeat(41) } }],
    ['invalid_direction', { properties: { direction: ['Nord'] } }],
    ['invalid_boolean', { properties: { hazard: 'curve' } }],
    ['invalid_geometry', { geometry: null }],
    ['outside_austria', { geometry: { type: 'Point', coordinates: [2.35, 48.85] } }],
    ['duplicate_id', { id: 'first' }],
    ['invalid_opposite', { properties: { oppositeSegmentId: 'missing' } }],
  ])('reports the reason %s in the error details', async (reason, feature) => {
    const result = importFeatures([buildFeature({ id: 'first' }), buildFeature(feature)]);

    await expect(result).rejects.toMatchObject({ details: { reason } });
  });

  it('reports the missing name of a feature whose properties are null', async () => {
    await expect(importFeatures([{ ...buildFeature(), properties: null }])).rejects.toThrow(
      'Feature 1: the property name is missing or empty',
    );
  });

  it('does not replace a segment with an unrelated feature that has the same row number', async () => {
    await importFeatures([buildFeature({ id: 0 })]);
    const geometry = { type: 'Point', coordinates: POSITIONS[0] };

    const result = importFeatures([
      buildFeature({ id: 0, properties: { name: 'Haid' }, geometry }),
    ]);

    await expect(result).rejects.toThrow('id "0" belongs to the stored segment "Voestbrücke"');
  });

  it('reports the reason invalid_file for a file that is not JSON', async () => {
    await expect(importFeatures([], '<kml>')).rejects.toMatchObject({
      details: { reason: 'invalid_file' },
    });
  });
});
