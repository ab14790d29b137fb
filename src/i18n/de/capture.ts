import type { Translation } from '../en';

export const capture: Translation['capture'] = {
  enterManually: 'Selbst eingeben',
  getPlus: 'Plus holen',
  willParseOnline: 'Wird online ausgewertet',
  kinds: { voice: 'Aufnahme', receipt: 'Beleg' },
  voice: {
    title: 'Spracheingabe',
    timeLimit: 'von {{duration}}',
    example: 'Zum Beispiel „Mittagessen 20 Euro“',
    tooShort: 'Halte die Taste gedrückt, während du sprichst.',
    hold: 'Zum Aufnehmen halten',
    release: 'Zum Beenden loslassen',
    accessibilityHint: 'Doppeltippen startet die Aufnahme, erneutes Doppeltippen beendet sie.',
    offlineMessage: 'Du kannst jetzt aufnehmen. Die Aufnahme bleibt auf diesem Gerät.',
    waitingCount_one: '{{count}} Aufnahme wartet.',
    waitingCount_other: '{{count}} Aufnahmen warten.',
    deniedTitle: 'Kein Zugriff auf das Mikrofon',
    deniedMessage: 'Erlaube das Mikrofon in den Einstellungen, um Buchungen zu diktieren.',
  },
  scan: {
    title: 'Beleg scannen',
    heading: 'Fotografieren und prüfen',
    introduction:
      'Die KI liest Händler, Summe und Datum. Gespeichert wird erst, wenn du bestätigst.',
    camera: 'Kamera',
    library: 'Fotomediathek',
    offlineMessage: 'Du kannst jetzt scannen. Das Foto bleibt auf diesem Gerät.',
    deniedTitle: 'Kein Zugriff auf die Kamera',
    deniedMessage:
      'Erlaube die Kamera in den Einstellungen oder wähle ein Foto aus deiner Mediathek.',
    scanAnother: 'Weiteren scannen',
  },
  crop: {
    title: 'Beleg zuschneiden',
    hint: 'Ziehe die Ecken so, dass nur der Beleg zu sehen ist.',
    confirm: 'Foto verwenden',
    retake: 'Anderes wählen',
    corners: {
      top: { left: 'Ecke oben links', right: 'Ecke oben rechts' },
      bottom: { left: 'Ecke unten links', right: 'Ecke unten rechts' },
    },
  },
  job: {
    reading: 'Wird gelesen. Du kannst gehen; das Ergebnis wartet unter „Zu prüfen“.',
    retrying: 'Das hat nicht geklappt. Neuer Versuch läuft.',
    noAmount: 'Kein Betrag gefunden.',
    allowanceUsed:
      'Du hast die {{limit}} kostenlosen KI-Einträge dieses Monats verbraucht. Hol dir Plus oder hinterlege deinen API-Schlüssel und versuche es erneut.',
    review: 'Prüfen',
    discardTitle: 'Diesen Eintrag verwerfen?',
    discardMessage:
      'Die Aufnahme oder das Foto wird von diesem Gerät gelöscht. Das lässt sich nicht rückgängig machen.',
  },
  review: {
    title: 'Zu prüfen',
    readyCount_one: '{{count}} Entwurf bereit',
    readyCount_other: '{{count}} Entwürfe bereit',
    waitingCount_one: '{{count}} Eintrag wartet',
    waitingCount_other: '{{count}} Einträge warten',
    failedCount_one: '{{count}} Eintrag fehlgeschlagen',
    failedCount_other: '{{count}} Einträge fehlgeschlagen',
    emptyTitle: 'Alles erledigt',
    emptyMessage: 'Aufnahmen und Belege warten hier, bis du sie speicherst oder verwirfst.',
  },
  draft: {
    aiMark: 'KI',
    aiMarkLabel: 'Von der KI ausgefüllt',
    transcript: '„{{transcript}}“',
    noAmount: 'Kein Betrag gefunden. Gib die Angaben selbst ein.',
  },
  photo: {
    title: 'Belegfoto',
    chip: 'Foto',
    remove: 'Foto entfernen',
    onAnotherDevice:
      'Das Foto liegt auf einem anderen Gerät. Belegfotos bleiben dort, wo sie aufgenommen wurden.',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
  },
  ownKey: {
    title: 'Eigener API-Schlüssel',
    notSet: 'KI-Funktionen ohne Plus nutzen',
    suffix: 'Endet auf {{suffix}}',
    explanation:
      'Mit einem eigenen Schlüssel für den KI-Anbieter von Crossrate funktionieren Spracheingabe, Belegscan und Berater ohne Plus, und der Anbieter rechnet mit dir ab. Der Schlüssel liegt im Schlüsselbund dieses Geräts und wird nur mit deinen KI-Anfragen gesendet. Er wird nie synchronisiert oder auf unseren Servern gespeichert.',
    label: 'API-Schlüssel',
    replacementLabel: 'Neuer API-Schlüssel',
    remove: 'Schlüssel entfernen',
  },
};
