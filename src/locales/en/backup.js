export default {
  title: 'Import backup',
  export: {
    title: 'Export backup',
    subtitle: 'API keys are left out',
    saved: "Backup saved. You'll enter your API keys again after importing it.",
    failed:
      "The backup couldn't be saved. Free up some space or choose another location, then try again.",
  },
  intro: {
    title: 'Bring your cards over',
    message:
      "Choose a file made with Export backup. You'll see what it adds first, and the cards already on this phone never change.",
  },
  chooseFile: 'Choose file',
  chooseAnotherFile: 'Choose another file',
  errorTitle: 'Nothing was imported',
  errors: {
    read_failed:
      "The file couldn't be opened. If it's in cloud storage, download it to this phone first.",
    too_large:
      'This file is over 5 MB, which is too large for a Meterdeck backup.',
    not_utf8:
      "This file isn't UTF-8 text. If you edited the backup, save it again as UTF-8.",
    not_json:
      "This file isn't valid JSON. It may be another kind of file, cut short or damaged by an edit.",
    not_backup:
      "This file isn't a Meterdeck backup. Look for a name that starts with “meterdeck-backup”.",
    newer_version:
      'This backup was made by a newer version of Meterdeck. Update the app, then import it again.',
    invalid_field:
      "The backup's “{{field}}” is missing or invalid. Correct it or export a new backup.",
    invalid_card:
      'Card {{cardNumber}} ({{name}}) has a missing or invalid “{{field}}”. Correct it or export a new backup.',
    invalid_card_name:
      'Card {{cardNumber}} has a missing or invalid “name”. Correct it or export a new backup.',
    duplicate_id:
      'Cards {{firstCardNumber}} and {{cardNumber}} have the same “id”. Remove one or export a new backup.',
  },
  preview: {
    newCards: 'To add ({{selectedCount}} of {{cardCount}})',
    existingCards: 'Skipped, already on this phone ({{cardCount}})',
    noNewCards: 'This backup has no new cards to add.',
    keyHost: 'Key goes to {{host}}',
    checkHost: 'Checks {{host}}',
    noHost: 'No endpoint',
    showMore: 'Show more',
    keyHint:
      'Backups hold no API keys. A key that you add later goes to the address shown, so import only cards whose address you recognise.',
    settingsTitle: 'Import preferences and rates',
    settingsSubtitle: 'Replaces the ones on this phone',
    importCards_one: 'Import {{count}} card',
    importCards_other: 'Import {{count}} cards',
    importSettings: 'Import preferences',
    importNothing: 'Nothing to import',
  },
  limit: {
    title_one: 'Room for {{count}} more free card',
    title_other: 'Room for {{count}} more free cards',
    fullTitle: 'No room for more free cards',
    message:
      'Untick a card to choose another, or subscribe to add them all. You can import the rest later from the same file.',
    fullMessage:
      'Subscribe to add these cards, or delete some of yours and import the file again.',
    action: 'Get Meterdeck Plus',
  },
  result: {
    cards_one: '{{count}} card imported',
    cards_other: '{{count}} cards imported',
    settings: 'Preferences imported',
    keys_one:
      '{{count}} card needs its API key to show a balance. Open it and tap Add API key.',
    keys_other:
      '{{count}} cards need their API keys to show a balance. Open each one and tap Add API key.',
    complete: 'Everything you chose is now on this phone.',
    reminders: "Reminders are on, but can't reach you yet.",
    action: 'Go to my cards',
  },
};
