import type { CallsToAction } from './en';

const frVoices: CallsToAction = {
  next: { cheeky: 'La suite\u00a0!', neutral: 'Suivant', dry: 'Poursuivre' },
  finish: {
    cheeky: 'Place aux envies\u00a0!',
    neutral: 'Terminer',
    dry: 'Cela suffira',
  },
  add: {
    cheeky: 'Je me laisse tenter',
    neutral: 'Ajouter',
    dry: 'Consigner une envie',
  },
  save: { cheeky: 'C’est noté\u00a0!', neutral: 'Enregistrer', dry: 'Classer' },
  edit: { cheeky: 'Petite retouche', neutral: 'Modifier', dry: 'Amender' },
  delete: { cheeky: 'Poubelle\u00a0!', neutral: 'Supprimer', dry: 'Radier' },
  start: {
    cheeky: 'Au boulot\u00a0!',
    neutral: 'Démarrer',
    dry: 'Entamer le labeur',
  },
  resume: {
    cheeky: 'Pilote auto, c’est reparti',
    neutral: 'Reprendre le suivi auto',
    dry: 'Rétablir le suivi auto',
  },
  stop: {
    cheeky: 'Je file\u00a0!',
    neutral: 'Arrêter',
    dry: 'Cesser le labeur',
  },
  worthIt: {
    cheeky: 'Je craque\u00a0!',
    neutral: 'Ça les vaut',
    dry: 'Recevable',
  },
  skipIt: { cheeky: 'Bof, sans moi', neutral: 'Je passe', dry: 'Décliner' },
  setActive: {
    cheeky: 'Celui-là d’abord\u00a0!',
    neutral: 'Rendre actif',
    dry: 'Prioriser',
  },
  openLink: {
    cheeky: 'Lèche-vitrine',
    neutral: 'Ouvrir le lien',
    dry: 'Examiner la marchandise',
  },
  enterPrice: {
    cheeky: 'Ça fait combien en {{currency}}\u00a0?',
    neutral: 'Saisir le prix en {{currency}}',
    dry: 'Déclarer le prix en {{currency}}',
  },
  paste: { cheeky: 'Hop, collé\u00a0!', neutral: 'Coller', dry: 'Insérer' },
  undo: { cheeky: 'Oups\u00a0!', neutral: 'Annuler', dry: 'Rétracter' },
  addBreak: {
    cheeky: 'Une petite pause\u00a0?',
    neutral: 'Ajouter une pause',
    dry: 'Déclarer une pause',
  },
  addSession: {
    cheeky: 'J’ai bossé, promis',
    neutral: 'Ajouter une session',
    dry: 'Déclarer des heures',
  },
  credit: {
    cheeky: 'Par ici la paie\u00a0!',
    neutral: 'Les compter',
    dry: 'Attester ma présence',
  },
  dismiss: { cheeky: 'Pas moi\u00a0!', neutral: 'Ignorer', dry: 'Y renoncer' },
  notWorking: {
    cheeky: 'Aujourd’hui, repos\u00a0!',
    neutral: 'Je ne travaille pas aujourd’hui',
    dry: 'Signaler une absence',
  },
  endAt: {
    cheeky: 'J’ai filé à {{time}}\u00a0!',
    neutral: 'Terminer à {{time}}',
    dry: 'Clore à {{time}}',
  },
  chooseEnd: {
    cheeky: 'Voyons, c’était quand\u00a0?',
    neutral: 'Choisir l’heure de fin',
    dry: 'Préciser la fin',
  },
  keepAll: {
    cheeky: 'Jusqu’à la dernière minute',
    neutral: 'Tout garder',
    dry: 'Conserver en totalité',
  },
  keepGoing: {
    cheeky: 'Tout, et je continue\u00a0!',
    neutral: 'Tout garder et continuer',
    dry: 'Conserver et poursuivre',
  },
  discard: { cheeky: 'On oublie', neutral: 'Abandonner', dry: 'Invalider' },
  keepEditing: {
    cheeky: 'Attendez, pas fini\u00a0!',
    neutral: 'Continuer la saisie',
    dry: 'Reprendre',
  },
  cancel: { cheeky: 'Finalement, non', neutral: 'Annuler', dry: 'S’abstenir' },
  retry: { cheeky: 'On retente\u00a0!', neutral: 'Réessayer', dry: 'Réitérer' },
  upgrade: {
    cheeky: 'J’en veux plus\u00a0!',
    neutral: 'Passer à Premium',
    dry: 'Envisager Premium',
  },
  buy: { cheeky: 'Je me l’offre\u00a0!', neutral: 'Acheter', dry: 'Acquérir' },
  restore: {
    cheeky: 'J’ai déjà payé\u00a0!',
    neutral: 'Restaurer',
    dry: 'Rétablir l’achat',
  },
  rate: {
    cheeky: 'Des étoiles pour nous\u00a0?',
    neutral: 'Noter l’app',
    dry: 'Rendre un verdict',
  },
  erase: {
    cheeky: 'Table rase, tout effacer',
    neutral: 'Supprimer toutes les données',
    dry: 'Purger tous les dossiers',
  },
  useCopy: {
    cheeky: 'Sauvez mes données\u00a0!',
    neutral: 'Ouvrir la dernière copie saine',
    dry: 'Recourir à la copie',
  },
  startFresh: {
    cheeky: 'Page blanche\u00a0!',
    neutral: 'Repartir de zéro',
    dry: 'Reprendre à zéro',
  },
  useHere: {
    cheeky: 'Par ici\u00a0!',
    neutral: 'Utiliser ici',
    dry: 'Transférer à cet onglet',
  },
};

export default frVoices;
