export const en = {
  title: 'Webcams',
  description: 'Each camera’s last frame. A hidden camera does not appear in the app.',
  filters: { all: 'All', problems: 'With problems', hidden: 'Hidden' },
  sources: { motorway: 'Motorway', regional: 'Regional' },
  problems: { removed: 'Removed by provider', unavailable: 'Unavailable', stale: 'Stale image' },
  lastFrame: 'Last frame',
  noImage: 'no image yet',
  hide: 'Hide in the app',
  show: 'Show in the app',
  empty: 'No webcams yet',
  emptyHint: 'Cameras appear once a provider is set up and the worker has loaded its list.',
};

export const de: typeof en = {
  title: 'Webcams',
  description: 'Das letzte Bild jeder Kamera. Ausgeblendete Kameras erscheinen nicht in der App.',
  filters: { all: 'Alle', problems: 'Mit Störung', hidden: 'Ausgeblendet' },
  sources: { motorway: 'Autobahn', regional: 'Landesstraße' },
  problems: {
    removed: 'Vom Anbieter entfernt',
    unavailable: 'Nicht verfügbar',
    stale: 'Bild veraltet',
  },
  lastFrame: 'Letztes Bild',
  noImage: 'noch kein Bild',
  hide: 'In der App ausblenden',
  show: 'In der App zeigen',
  empty: 'Noch keine Webcams',
  emptyHint:
    'Kameras erscheinen, sobald ein Anbieter eingerichtet ist und der Hintergrunddienst dessen Liste geladen hat.',
};
