import { defineMessages } from '../defineMessages';

export const weekMessages = defineMessages({
  en: {
    typicalDelay: {
      title: 'Typical delay',
      leaveEarlier: 'Leaving earlier, at {{time}}, usually saves {{minutes}}\u00a0min.',
      leaveLater: 'Leaving later, at {{time}}, usually saves {{minutes}}\u00a0min.',
      caption: '{{weekday}} around {{time}}, in minutes. Based on up to {{weekCount}} weeks.',
      noData: 'no data',
    },
    tripWebcams: 'Webcams on your route',
    pause: {
      title: 'Warnings paused',
      pausedUntil: {
        text: 'You get no warnings up to and including {{date}}.',
        action: 'Resume warnings',
      },
      publicHoliday: {
        text: '{{date}} is a public holiday, so you get no warnings that day.',
        action: 'Warn on holidays too',
      },
      saved: 'Pause ended',
      savedOffline: 'The pause ends as soon as you are online',
    },
    notices: {
      title: 'Traffic news',
      onRoute: 'Affects your route',
      validUntil: 'Until {{time}}',
      validity: 'Valid',
      validFrom: 'From',
      validTo: 'Until',
      segments: 'Affected sections',
      expiredTitle: 'This item is no longer current',
      expiredHint: 'The current traffic news is on Home.',
    },
  },
  de: {
    typicalDelay: {
      title: 'Üblicher Zeitverlust',
      leaveEarlier: 'Wenn Sie schon um {{time}} losfahren, sparen Sie meist {{minutes}}\u00a0min.',
      leaveLater: 'Wenn Sie erst um {{time}} losfahren, sparen Sie meist {{minutes}}\u00a0min.',
      caption: '{{weekday}} gegen {{time}}, in Minuten. Werte aus bis zu {{weekCount}} Wochen.',
      noData: 'keine Daten',
    },
    tripWebcams: 'Webcams am Weg',
    pause: {
      title: 'Warnungen pausiert',
      pausedUntil: {
        text: 'Bis einschließlich {{date}} erhalten Sie keine Warnungen.',
        action: 'Warnungen fortsetzen',
      },
      publicHoliday: {
        text: '{{date}} ist ein Feiertag. An diesem Tag erhalten Sie keine Warnungen.',
        action: 'Auch an Feiertagen warnen',
      },
      saved: 'Pause beendet',
      savedOffline: 'Die Pause endet, sobald Sie online sind',
    },
    notices: {
      title: 'Verkehrsinfo',
      onRoute: 'Betrifft Ihre Route',
      validUntil: 'Bis {{time}}',
      validity: 'Gültig',
      validFrom: 'Von',
      validTo: 'Bis',
      segments: 'Betroffene Abschnitte',
      expiredTitle: 'Diese Verkehrsinfo ist nicht mehr aktuell',
      expiredHint: 'Die aktuellen Verkehrsinfos finden Sie unter „Start“.',
    },
  },
});
