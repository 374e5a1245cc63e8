export const en = {
  title: 'Segments',
  description: 'The sections and hotspots that routes are built from.',
  create: 'New segment',
  edit: 'Edit segment',
  empty: 'No segments yet',
  emptyHint:
    'Routes and delays need segments. To begin, import a GeoJSON file of your road network or draw the first segment on the map.',
  setUp: 'Set up segments',
  import: 'Import GeoJSON',
  export: 'Export',
  imported: 'Segments imported: {{createdCount, number}} new, {{updatedCount, number}} updated',
  importFailed: 'Nothing was imported',
  importFailures: {
    invalid_file: 'The file is not GeoJSON in UTF-8, or it has no features.',
    invalid_name: 'Feature {{feature}}: the property “name” is missing or too long.',
    invalid_geometry: 'Feature {{feature}}: the geometry must be one point or one continuous line.',
    swapped_coordinates:
      'Feature {{feature}}: latitude and longitude are swapped. GeoJSON puts the longitude first.',
    projected_coordinates:
      'Feature {{feature}}: the coordinates are projected. Export the layer in WGS 84 (EPSG:4326).',
    outside_austria: 'Feature {{feature}}: the coordinates are outside Austria.',
    duplicate_id:
      'Feature {{feature}}: an earlier feature has the same “id”, or has none and the same name, road and direction.',
    invalid_opposite:
      'Feature {{feature}}: “oppositeSegmentId” must name another segment that is not paired with a third.',
  },
  name: 'Name',
  road: 'Road',
  direction: 'Towards',
  opposite: 'Opposite direction',
  oppositeHint: 'Used for the return trip. A segment without one counts for both directions.',
  createOpposite: 'Create the opposite direction',
  hazard: 'Hazard',
  hazardBadge: 'Hazard',
  hazardHint: 'Drive mode warns of this segment.',
  active: 'Active',
  activeHint: 'When off, commuters who use it are asked to edit their route.',
  inactive: 'Inactive',
  duplicate: 'A segment with this name, road and direction already exists.',
  geometry: {
    empty: 'Nothing drawn yet',
    section: 'Section, {{lengthKm, number(maximumFractionDigits: 1)}} km',
    hint: 'Click along the road in the direction of travel, from A to B. A single point makes a hotspot. Drag a point to move it, click it to remove it.',
    error: 'Set at least one point on the map.',
    start: 'Start',
    end: 'End',
    point: 'Move or remove this point',
    insertPoint: 'Insert a point',
    removeLastPoint: 'Remove the last point',
    removeAllPoints: 'Remove all points',
    reverse: 'Reverse the line',
  },
};

export const de: typeof en = {
  title: 'Abschnitte',
  description: 'Abschnitte und Staupunkte, aus denen Routen bestehen.',
  create: 'Neuer Abschnitt',
  edit: 'Abschnitt bearbeiten',
  empty: 'Noch keine Abschnitte',
  emptyHint:
    'Routen und Verzögerungen brauchen Abschnitte. Importieren Sie zum Start eine GeoJSON-Datei Ihres Straßennetzes oder zeichnen Sie den ersten Abschnitt in die Karte.',
  setUp: 'Abschnitte anlegen',
  import: 'GeoJSON importieren',
  export: 'Exportieren',
  imported:
    'Abschnitte importiert: {{createdCount, number}} neu, {{updatedCount, number}} aktualisiert',
  importFailed: 'Es wurde nichts importiert',
  importFailures: {
    invalid_file: 'Die Datei ist kein GeoJSON in UTF-8 oder enthält keine Objekte.',
    invalid_name: 'Objekt {{feature}}: Das Attribut „name“ fehlt oder ist zu lang.',
    invalid_geometry:
      'Objekt {{feature}}: Die Geometrie muss ein Punkt oder eine durchgehende Linie sein.',
    swapped_coordinates:
      'Objekt {{feature}}: Breiten- und Längengrad sind vertauscht. In GeoJSON steht der Längengrad zuerst.',
    projected_coordinates:
      'Objekt {{feature}}: Die Koordinaten sind projiziert. Exportieren Sie den Layer in WGS 84 (EPSG:4326).',
    outside_austria: 'Objekt {{feature}}: Die Koordinaten liegen außerhalb Österreichs.',
    duplicate_id:
      'Objekt {{feature}}: Ein früheres Objekt hat dieselbe „id“ oder, ohne „id“, denselben Namen samt Straße und Richtung.',
    invalid_opposite:
      'Objekt {{feature}}: „oppositeSegmentId“ muss einen anderen Abschnitt nennen, der mit keinem dritten verbunden ist.',
  },
  name: 'Name',
  road: 'Straße',
  direction: 'Richtung',
  opposite: 'Gegenrichtung',
  oppositeHint:
    'Gilt für die Rückfahrt. Ohne Gegenrichtung zählt der Abschnitt für beide Richtungen.',
  createOpposite: 'Gegenrichtung anlegen',
  hazard: 'Gefahrenstelle',
  hazardBadge: 'Gefahr',
  hazardHint: 'Der Fahrmodus warnt vor diesem Abschnitt.',
  active: 'Aktiv',
  activeHint: 'Wenn aus, bittet die App Betroffene, ihre Route zu ändern.',
  inactive: 'Inaktiv',
  duplicate: 'Einen Abschnitt mit diesem Namen, dieser Straße und Richtung gibt es schon.',
  geometry: {
    empty: 'Noch nichts gezeichnet',
    section: 'Abschnitt, {{lengthKm, number(maximumFractionDigits: 1)}} km',
    hint: 'Klicken Sie in Fahrtrichtung die Straße entlang, von A nach B. Ein einzelner Punkt ergibt einen Staupunkt. Ziehen verschiebt einen Punkt, ein Klick entfernt ihn.',
    error: 'Setzen Sie mindestens einen Punkt in die Karte.',
    start: 'Anfang',
    end: 'Ende',
    point: 'Punkt verschieben oder entfernen',
    insertPoint: 'Punkt einfügen',
    removeLastPoint: 'Letzten Punkt entfernen',
    removeAllPoints: 'Alle Punkte entfernen',
    reverse: 'Linie umkehren',
  },
};
