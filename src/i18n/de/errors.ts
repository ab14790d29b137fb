import type { Translation } from '../en';

export const errors: Translation['errors'] = {
  unknown: 'Etwas ist schiefgelaufen. Deine Daten sind sicher. Bitte versuche es erneut.',
  offline: 'Crossrate erreicht das Internet nicht. Prüfe deine Verbindung und versuche es erneut.',
  timeout: 'Das hat zu lange gedauert. Bitte versuche es erneut.',
  invalidInput: 'Das wurde nicht angenommen. Prüfe deine Eingaben und versuche es erneut.',
  signInRequired: 'Melde dich erneut an, um fortzufahren.',
  accountDeleted: 'Dieses Benutzerkonto wurde gelöscht.',
  providerUnavailable: 'Der Dienst antwortet gerade nicht. Bitte versuche es später erneut.',
  storageFull: 'Der Speicher deines Geräts ist voll. Gib Platz frei und versuche es erneut.',
  storageFailed: 'Crossrate konnte den Gerätespeicher nicht nutzen. Bitte versuche es erneut.',
  appOutdated: 'Aktualisiere die App, um diese Daten zu öffnen.',
  recordNotFound:
    'Dieser Eintrag existiert nicht mehr. Er wurde vielleicht auf einem anderen Gerät gelöscht.',
  syncRefused:
    'Die Cloud hat die Anfrage nicht angenommen. Deine Daten sind auf diesem Gerät sicher.',
  wrongCredentials: 'E-Mail und Passwort passen nicht zusammen.',
  emailInUse: 'Zu dieser E-Mail gibt es schon ein Konto. Melde dich an.',
  weakPassword: 'Wähle ein stärkeres Passwort.',
  tooManyAttempts: 'Zu viele Versuche. Warte eine Weile und versuche es erneut.',
  googleSignInFailed:
    'Die Anmeldung mit Google wurde nicht abgeschlossen. Bitte versuche es erneut.',
  ledgerNotFound: 'Diese Kasse wurde gelöscht, oder du bist kein Mitglied mehr.',
  notLedgerOwner: 'Das kann nur, wem die Kasse gehört.',
  ledgerFull: 'Diese Kasse hat schon 20 Mitglieder. Mehr sind nicht möglich.',
  inviteCodeNotFound: 'Keine Kasse hat diesen Code. Prüfe ihn oder frag nach dem aktuellen.',
  memberNotFound: 'Diese Person ist kein Mitglied dieser Kasse mehr.',
  newOwnerNeedsPlus:
    'Dieses Mitglied besitzt schon eine Kasse und braucht für eine weitere Crossrate Plus.',
  plusRequired: 'Dafür brauchst du Crossrate Plus.',
  storeUnavailable: 'Der App-Store antwortet gerade nicht. Bitte versuche es erneut.',
  purchaseInUse:
    'Dieses Abo gehört zu einem anderen Crossrate-Konto. Melde dich dort an, um es zu nutzen.',
  purchaseInvalid:
    'Der App-Store konnte diesen Kauf nicht bestätigen. Bitte versuche es gleich noch einmal.',
  aiKeyRejected:
    'Dein API-Schlüssel wurde abgelehnt. Prüfe ihn unter Einstellungen → Sicherheit & Datenschutz.',
  aiQuotaExceeded:
    'Dein API-Schlüssel hat kein Guthaben mehr. Lade es beim Anbieter auf oder entferne den Schlüssel.',
  aiRefused: 'Die KI hat diese Anfrage abgelehnt.',
  aiIncomplete: 'Die Antwort der KI ist abgebrochen. Bitte versuche es erneut.',
  aiUnreadable: 'Die Antwort der KI war unverständlich. Bitte versuche es erneut.',
  aiDailyLimit:
    'Du hast das Limit von 200 KI-Anfragen pro Tag erreicht. Versuche es morgen wieder.',
  mediaTooLarge: 'Die Aufnahme oder das Foto ist zu groß zum Senden.',
  mediaMissing: 'Die Aufnahme oder das Foto ist nicht mehr auf diesem Gerät.',
  recordingFailed:
    'Die Aufnahme hat nicht geklappt. Vielleicht nutzt eine andere App das Mikrofon.',
  cameraUnavailable:
    'Die Kamera ist nicht verfügbar. Wähle stattdessen ein Foto aus deiner Mediathek.',
  photoUnreadable: 'Dieses Foto ließ sich nicht öffnen. Versuche ein anderes.',
  fileTooLarge: 'Diese Datei ist größer als 20 MB. Teile sie auf und importiere jeden Teil.',
  fileUnreadable:
    'Die Datei ließ sich nicht öffnen. Speichere sie auf deinem Gerät und versuche es erneut.',
  importNeedsAccount: 'Lege zuerst ein Konto an und importiere deine Datei dann dorthin.',
  exportFailed:
    'Die Dateien ließen sich nicht teilen. Prüfe den freien Speicher und versuche es erneut.',
};

export const fieldErrors: Translation['fieldErrors'] = {
  required: 'Bitte ausfüllen.',
  nameTooLong: 'Höchstens 120 Zeichen.',
  noteTooLong: 'Höchstens 2.000 Zeichen.',
  invalidNumber: 'Gib eine Zahl ohne Tausendertrennzeichen ein.',
  notPositive: 'Gib einen Betrag über null ein.',
  negative: 'Das darf nicht unter null liegen.',
  tooManyDecimals: 'Zu viele Nachkommastellen für diese Währung.',
  tooLarge: 'Diese Zahl ist zu groß.',
  tooLargeAfterConversion: 'Dieser Betrag ist nach der Umrechnung zu groß.',
  divisionByZero: 'Durch null lässt sich nicht teilen.',
  sameAccount: 'Wähle zwei verschiedene Konten.',
  duplicateCategory: 'Diese Kategorie hast du schon. Sie ist vielleicht archiviert.',
  invalidSymbol: 'Bis zu 20 Buchstaben und Ziffern ohne Leerzeichen, etwa AAPL oder BRK.B.',
  exceedsQuantity: 'Das ist mehr, als du besitzt.',
  invalidInterval: 'Gib eine ganze Zahl von 1 bis 999 ein.',
  endBeforeDue: 'Wähle ein Datum ab der Fälligkeit.',
  invalidEmail: 'Gib eine gültige E-Mail-Adresse ein.',
  passwordTooShort: 'Mindestens 8 Zeichen.',
  invalidInviteCode: 'Ein Einladungscode hat 8 Buchstaben und Ziffern.',
  moreThanOwed: 'Das ist mehr als der offene Betrag.',
  invalidParticipantCount: 'Beteilige 1 bis 20 Personen.',
  splitTotalMismatch: 'Die Beträge müssen die Summe ergeben.',
  invalidApiKey:
    'Das sieht nicht nach einem API-Schlüssel aus. Füge ihn vollständig und ohne Leerzeichen ein.',
};
