/** Words for the widgets, the Live Activity and the notification. */
const en = { addItem: 'Add an item' };

const glance: Record<'en' | 'fr' | 'de', typeof en> = {
  en,
  fr: { addItem: 'Ajouter un article' },
  de: { addItem: 'Wunsch hinzufügen' },
};

export default glance;
