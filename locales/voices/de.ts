import type { CallsToAction } from './en';

const deVoices: CallsToAction = {
  next: { cheeky: 'Weiter geht’s!', neutral: 'Weiter', dry: 'Fortfahren' },
  finish: {
    cheeky: 'Her mit den Wünschen!',
    neutral: 'Fertig',
    dry: 'Das genügt',
  },
  add: {
    cheeky: 'Ich will was!',
    neutral: 'Hinzufügen',
    dry: 'Bedarf anmelden',
  },
  save: { cheeky: 'Passt so!', neutral: 'Speichern', dry: 'Zu den Akten' },
  edit: { cheeky: 'Noch mal ran', neutral: 'Bearbeiten', dry: 'Berichtigen' },
  delete: { cheeky: 'Weg damit', neutral: 'Löschen', dry: 'Streichen' },
  start: {
    cheeky: 'Ran an die Arbeit!',
    neutral: 'Starten',
    dry: 'Dienst antreten',
  },
  resume: {
    cheeky: 'Autopilot wieder an',
    neutral: 'Automatik fortsetzen',
    dry: 'Automatik wieder aufnehmen',
  },
  stop: { cheeky: 'Feierabend!', neutral: 'Stoppen', dry: 'Dienst beenden' },
  worthIt: {
    cheeky: 'Gönn ich mir!',
    neutral: 'Lohnt sich',
    dry: 'Vertretbar',
  },
  skipIt: { cheeky: 'Nö, lass mal', neutral: 'Verzichten', dry: 'Ablehnen' },
  setActive: {
    cheeky: 'Das zuerst!',
    neutral: 'Aktiv setzen',
    dry: 'Vorziehen',
  },
  openLink: {
    cheeky: 'Mal anschmachten',
    neutral: 'Link öffnen',
    dry: 'Ware besichtigen',
  },
  enterPrice: {
    cheeky: 'Und was macht das in {{currency}}?',
    neutral: 'Preis in {{currency}} eingeben',
    dry: 'Preis in {{currency}} beziffern',
  },
  paste: { cheeky: 'Rein damit', neutral: 'Einfügen', dry: 'Übernehmen' },
  undo: { cheeky: 'Hoppla!', neutral: 'Rückgängig', dry: 'Widerrufen' },
  addBreak: {
    cheeky: 'Mach mal Pause',
    neutral: 'Pause hinzufügen',
    dry: 'Pause anmelden',
  },
  addSession: {
    cheeky: 'Hab geschuftet, ehrlich',
    neutral: 'Zeit nachtragen',
    dry: 'Stunden melden',
  },
  credit: {
    cheeky: 'Her damit!',
    neutral: 'Gutschreiben',
    dry: 'Dienst bestätigen',
  },
  dismiss: {
    cheeky: 'War ich nicht',
    neutral: 'Verwerfen',
    dry: 'Verfallen lassen',
  },
  notWorking: {
    cheeky: 'Heute hab ich frei!',
    neutral: 'Heute keine Arbeit',
    dry: 'Abwesenheit melden',
  },
  endAt: {
    cheeky: 'Um {{time}} war Schluss!',
    neutral: 'Um {{time}} beenden',
    dry: 'Dienstende {{time}}',
  },
  chooseEnd: {
    cheeky: 'Moment, wann war das?',
    neutral: 'Endzeit wählen',
    dry: 'Ende angeben',
  },
  keepAll: {
    cheeky: 'Jede einzelne Minute',
    neutral: 'Alles behalten',
    dry: 'Voll anrechnen',
  },
  keepGoing: {
    cheeky: 'Alles, und ich mach weiter!',
    neutral: 'Alles behalten und weiterarbeiten',
    dry: 'Anrechnen und fortfahren',
  },
  discard: {
    cheeky: 'Ab in die Tonne',
    neutral: 'Verwerfen',
    dry: 'Für nichtig erklären',
  },
  keepEditing: {
    cheeky: 'Halt, noch nicht fertig!',
    neutral: 'Weiter bearbeiten',
    dry: 'Fortsetzen',
  },
  cancel: {
    cheeky: 'Lieber doch nicht',
    neutral: 'Abbrechen',
    dry: 'Unterlassen',
  },
  retry: {
    cheeky: 'Auf ein Neues!',
    neutral: 'Erneut versuchen',
    dry: 'Wiederholen',
  },
  upgrade: {
    cheeky: 'Ich will mehr!',
    neutral: 'Premium holen',
    dry: 'Premium erwägen',
  },
  buy: { cheeky: 'Nehm ich!', neutral: 'Kaufen', dry: 'Erwerben' },
  restore: {
    cheeky: 'Hab schon bezahlt!',
    neutral: 'Wiederherstellen',
    dry: 'Kauf geltend machen',
  },
  rate: {
    cheeky: 'Spendier uns Sterne',
    neutral: 'App bewerten',
    dry: 'Urteil abgeben',
  },
  erase: {
    cheeky: 'Alles plattmachen',
    neutral: 'Alle Daten löschen',
    dry: 'Alle Akten vernichten',
  },
  useCopy: {
    cheeky: 'Rette meine Daten!',
    neutral: 'Letzte intakte Kopie öffnen',
    dry: 'Auf Kopie zurückgreifen',
  },
  startFresh: {
    cheeky: 'Alles auf Anfang',
    neutral: 'Neu anfangen',
    dry: 'Von vorn beginnen',
  },
  useHere: {
    cheeky: 'Hierher!',
    neutral: 'Hier verwenden',
    dry: 'In diesen Tab verlegen',
  },
};

export default deVoices;
