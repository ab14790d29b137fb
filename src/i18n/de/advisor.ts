import type { Translation } from '../en';

export const advisor: Translation['advisor'] = {
  title: 'KI-Berater',
  heading: 'Frag nach deinen Finanzen',
  introduction:
    'Der Berater sieht deine Monatssummen nach Kategorie, nie Händler oder Notizen. Er kann sich irren und ist keine Finanzberatung.',
  suggestions: {
    largest: 'Wohin ging mein Geld diesen Monat?',
    comparison: 'Wie steht dieser Monat im Vergleich zum letzten?',
    savings: 'Wo könnte ich am meisten sparen?',
  },
  question: 'Stell eine Frage',
  send: 'Senden',
  stop: 'Stopp',
  thinking: 'Denkt nach …',
  stopped: 'Gestoppt.',
  offlineTitle: 'Du bist offline',
  offlineMessage: 'Der Berater braucht eine Internetverbindung.',
  lockedTitle: 'Der Berater gehört zu Plus',
  lockedMessage:
    'Frag nach deinen Ausgaben und erhalte Antworten aus deinen eigenen Zahlen. Das geht auch mit deinem eigenen API-Schlüssel.',
  summary: {
    title: 'Was der Berater sieht',
    explanation:
      'Deine Fragen, das heutige Datum und die Summen unten, in {{currency}}. Keine Händler, Notizen, Konten oder einzelnen Buchungen.',
    empty:
      'In den letzten sechs Monaten gibt es keine Buchungen, daher werden keine Summen gesendet.',
    income: 'Einnahmen',
    expenses: 'Ausgaben',
    savings: 'Gespart',
  },
};
