import type { Translation } from '../en';

export const plus: Translation['plus'] = {
  title: 'Crossrate Plus',
  tagline: 'Weniger tippen, klarere Antworten und Platz für jede Gruppe, mit der du teilst.',
  activeTitle: 'Du hast Plus',
  benefits: {
    advisor: {
      title: 'KI-Berater',
      body: 'Frag nach deinen Ausgaben und erhalte Antworten aus deinen eigenen Summen.',
    },
    capture: {
      title: 'Mehr Sprach- und Belegeinträge',
      body: 'Mehr als die 20 kostenlosen Einträge im Monat, bis zu 200 KI-Anfragen am Tag.',
    },
    ledgers: {
      title: 'Mehr gemeinsame Kassen',
      body: 'Eine für zu Hause, eine für jede Reise, so viele du brauchst.',
    },
  },
  alwaysFree:
    'Deine Einträge, Sync und Export sind immer kostenlos. Mit eigenem API-Schlüssel auch die KI-Funktionen.',
  price: '{{price}} im Monat',
  priceLoading: 'Preis wird abgerufen …',
  renewalTerms: {
    appStore:
      'Wird über deinen Apple Account abgerechnet. Verlängert sich monatlich, wenn du nicht mindestens 24 Stunden vor der Verlängerung kündigst.',
    playStore:
      'Wird über dein Google-Play-Konto abgerechnet. Verlängert sich monatlich, bis du in Google Play kündigst.',
  },
  purchase: 'Kaufen',
  restore: 'Wiederherstellen',
  terms: 'AGB',
  privacy: 'Datenschutz',
  manage: 'Abo verwalten',
  offline: 'Du bist offline. Verbinde dich, um Plus zu kaufen oder wiederherzustellen.',
  outcomes: {
    cancelled: 'Der Kauf wurde abgebrochen. Es wurde nichts berechnet.',
    pending: 'Dein Kauf wartet auf Freigabe oder Zahlung. Danach wird Plus aktiv.',
    nothingToRestore: 'Für dieses Store-Konto wurde kein aktives Abo gefunden.',
  },
  subscription: 'Abo',
  status: {
    free: 'Kostenlose Version',
    renews: 'Plus verlängert sich am {{date}}',
    ends: 'Plus endet am {{date}}',
    ended: 'Plus ist abgelaufen',
  },
};
