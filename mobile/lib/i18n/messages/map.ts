import { defineMessages } from '../defineMessages';

export const mapMessages = defineMessages({
  en: {
    layers: {
      webcams: 'Webcams',
      delays: 'Delays',
      speedChecks: 'Speed checks',
      hazards: 'Hazards',
    },
    allWebcams: 'All webcams',
    myPosition: 'My position',
    yourPosition: 'Your position',
    positionFailed: 'Position not found. Check that location is switched on.',
    directionOfTravel: 'Direction of travel',
    oppositeDirection: 'Opposite direction',
    updatedAt: 'Updated {{time}}',
    hazard: 'Hazard spot',
    hazardHint: 'Drive mode warns you as you approach it.',
    speedCheck: 'Speed check',
    speedCheckPeriod: 'From {{from}} to {{to}}',
    chooserTitle: 'Webcams at this spot',
    unavailable:
      'The map is not available in this version of the app. Everything on it is listed here.',
    noDelaysTitle: 'No delays reported',
    noDelaysHint: 'Delays appear here as soon as the traffic desk publishes them.',
  },
  de: {
    layers: {
      webcams: 'Webcams',
      delays: 'Staus',
      speedChecks: 'Radar',
      hazards: 'Gefahrenstellen',
    },
    allWebcams: 'Alle Webcams',
    myPosition: 'Mein Standort',
    yourPosition: 'Ihr Standort',
    positionFailed: 'Standort nicht gefunden. Bitte prüfen Sie, ob die Ortung eingeschaltet ist.',
    directionOfTravel: 'Fahrtrichtung',
    oppositeDirection: 'Gegenrichtung',
    updatedAt: 'Stand {{time}}',
    hazard: 'Gefahrenstelle',
    hazardHint: 'Der Fahrmodus warnt Sie, wenn Sie sich nähern.',
    speedCheck: 'Radarkontrolle',
    speedCheckPeriod: 'Von {{from}} bis {{to}}',
    chooserTitle: 'Webcams an dieser Stelle',
    unavailable:
      'Die Karte ist in dieser App-Version nicht verfügbar. Alle Inhalte finden Sie hier als Liste.',
    noDelaysTitle: 'Keine Staus gemeldet',
    noDelaysHint: 'Staus erscheinen hier, sobald die Verkehrsredaktion sie veröffentlicht.',
  },
});
