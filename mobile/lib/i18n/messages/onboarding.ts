import { defineMessages } from '../defineMessages';

export const onboardingMessages = defineMessages({
  en: {
    progress: 'Step {{step}} of {{stepCount}}',
    skip: 'Not now',
    features: {
      delays: 'Delays on your route, checked by the traffic desk',
      webcams: 'Live webcams across the Linz region',
      reports: 'Report a jam with one tap',
      drive: 'Spoken hazard warnings while you drive',
    },
    welcome: {
      title: 'Staulotse',
      text: 'Know what is ahead before you leave.\nNo account needed.',
      action: 'Get started',
    },
    notifications: {
      title: 'A warning before you leave',
      text: 'We notify you only about delays and speed checks on your route, shortly before your departure.',
      action: 'Allow notifications',
    },
    location: {
      title: 'Your location, when you need it',
      text: 'Staulotse uses it for jam reports and in drive mode. It leaves your phone only with a report.',
      action: 'Allow location',
    },
    route: {
      title: 'Where do you commute?',
      text: 'Pick your sections and departure times. It takes less than a minute.',
      action: 'Choose my route',
    },
  },
  de: {
    progress: 'Schritt {{step}} von {{stepCount}}',
    skip: 'Jetzt nicht',
    features: {
      delays: 'Staus auf Ihrer Route, von der Redaktion geprüft',
      webcams: 'Live-Webcams im Zentralraum Linz',
      reports: 'Stau melden mit einem Fingertipp',
      drive: 'Gesprochene Warnungen während der Fahrt',
    },
    welcome: {
      title: 'Staulotse',
      text: 'Wissen, was los ist, bevor Sie losfahren. Ganz\u00a0ohne\u00a0Konto.',
      action: 'Los geht’s',
    },
    notifications: {
      title: 'Gewarnt, bevor Sie losfahren',
      text: 'Wir melden uns nur bei Verzögerungen und Radarkontrollen auf Ihrer Route, kurz vor Ihrer Abfahrt.',
      action: 'Mitteilungen erlauben',
    },
    location: {
      title: 'Ihr Standort, wenn Sie ihn brauchen',
      text: 'Staulotse nutzt ihn für Staumeldungen und im Fahrmodus. Gesendet wird er nur mit einer Meldung.',
      action: 'Standort erlauben',
    },
    route: {
      title: 'Wo pendeln Sie?',
      text: 'Wählen Sie Ihre Abschnitte und Abfahrtszeiten. Das dauert keine Minute.',
      action: 'Route auswählen',
    },
  },
});
