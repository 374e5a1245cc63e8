import { defineMessages } from '../defineMessages';

export const homeMessages = defineMessages({
  en: {
    emptyRouteTitle: 'Set up your route',
    emptyRouteHint: 'See your delays at a glance and get a warning before you leave.',
    nextDeparture: 'Next departure',
    incidents: 'Incidents',
    speedChecks: 'Speed checks',
    totalDelay: 'Total delay',
    editRoute: 'Edit route',
    missingStatuses_one: '{{count}} section without data',
    missingStatuses_other: '{{count}} sections without data',
    tripSegments: 'On your route',
    inactiveSegment: 'No longer covered – edit your route',
    worstDelays: 'Worst delays elsewhere',
    routeNotSynced:
      'Your route is saved on this phone. Its warnings start once it reaches the server.',
  },
  de: {
    emptyRouteTitle: 'Route einrichten',
    emptyRouteHint: 'Verzögerungen auf einen Blick und eine Warnung, bevor Sie losfahren.',
    nextDeparture: 'Nächste Abfahrt',
    incidents: 'Störungen',
    speedChecks: 'Radar',
    totalDelay: 'Zeitverlust',
    editRoute: 'Route bearbeiten',
    missingStatuses_one: '{{count}} Abschnitt ohne Daten',
    missingStatuses_other: '{{count}} Abschnitte ohne Daten',
    tripSegments: 'Auf Ihrer Route',
    inactiveSegment: 'Wird nicht mehr erfasst – Route bearbeiten',
    worstDelays: 'Weitere Staus',
    routeNotSynced:
      'Ihre Route ist am Handy gespeichert. Warnungen dazu gibt es, sobald sie am Server ist.',
  },
});
