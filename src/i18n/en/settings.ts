export const settings = {
  display: 'Display',
  appearanceLabel: 'Appearance',
  appearance: { light: 'Light', dark: 'Dark', system: 'System' },
  hemisphereLabel: 'Hemisphere',
  hemisphere: { north: 'North', south: 'South' },
  hemisphereDetail:
    'Your hemisphere sets the nest’s season and the diapause months on every sheet.',
  temperatureLabel: 'Temperature',
  temperatureUnit: { celsius: 'Celsius', fahrenheit: 'Fahrenheit' },
};

export const backup = {
  title: 'Backup',
  action: 'Back up now',
  syncing: 'Backing up…',
  complete: 'Backed up to iCloud',
  running: 'Syncing with iCloud',
  pending: 'Changes not backed up yet',
  lastSync: 'Last sync: {{date}} at {{time}}',
  detail:
    'Colonies, entries, photos and favorites go to your own iCloud. Nobody else can see them.',
  platformLimit: 'A backup does not move between Android and iPhone.',
  skipped_one: '{{count, number}} record in iCloud cannot be read by this version. Update Nanitic.',
  skipped_other:
    '{{count, number}} records in iCloud cannot be read by this version. Update Nanitic.',
  unavailable: 'Cloud unavailable',
  incomplete: 'Backup incomplete',
  reason: {
    signedOut: 'This phone is not signed in to iCloud, or iCloud is off for Nanitic.',
    restricted: 'iCloud is blocked on this phone by parental controls or a work profile.',
    quota: 'Your iCloud storage is full.',
    offline: 'There is no internet connection.',
    timeout: 'iCloud took too long to answer.',
    throttled: 'iCloud is busy right now.',
    unknown: 'iCloud is not answering right now.',
    deviceStorage: 'Some data on this phone could not be read or saved.',
    accountChanged: 'This phone is now signed in to a different iCloud account.',
    backupDeleted: 'Nanitic’s data was deleted from iCloud. What is on this phone is untouched.',
  },
  paused: 'Backup paused',
  resume: {
    accountChanged: {
      action: 'Use this account',
      title: 'Merge with this account?',
      detail:
        'This merges both: the colonies and photos on this phone go to the iCloud account that is signed in now, and that account’s colonies come to this phone.',
    },
    backupDeleted: {
      action: 'Back up again',
      title: 'Back up to iCloud again?',
      detail: 'The colonies, entries, photos and favorites on this phone will be copied to iCloud.',
    },
  },
  system: 'Android backup',
  systemDetail:
    'Colonies, entries and favorites go to your Google account’s backup when it is turned on in your phone’s settings. Android runs it about once a day and does not tell apps when.',
  systemPhotos: 'Photos come back smaller',
  systemPhotosDetail:
    'A restore brings back every colony and entry, and small copies of your newest photos, usually 300 or more. Full-size photos come along only when you copy your data straight from this phone to a new one, on Android 9 or later.',
  damagedTitle: 'Some saved data was damaged',
  damagedDetail: 'It has been set aside, and you can use the app as usual.',
  damagedRestore: 'Whatever your iCloud backup holds comes back by itself.',
  recoveredName: 'Recovered colony',
  restore: {
    running: 'Restoring from iCloud',
    stopped: 'Restore paused',
    retrying: 'Trying again…',
    found: 'Your colonies are still in iCloud.',
    listing: 'Reading your backup…',
    progress: {
      records: '{{doneCount, number}} of {{totalCount, number}} colonies and entries',
      photos: '{{doneCount, number}} of {{totalCount, number}} photos',
    },
  },
};

export const tips = {
  title: 'Tip jar',
  detail: 'Nanitic is free and has no ads. A tip supports it and unlocks nothing.',
  tier: { small: 'Small tip', medium: 'Medium tip', large: 'Large tip' },
  tierDetail: { small: 'A drop of honey', medium: 'A fat cricket', large: 'A whole new nest' },
  loading: 'Loading prices…',
  loadFailed: 'Could not reach the store',
  unsupported: 'Tips are not available on this device',
  result: {
    ok: 'Thank you for supporting Nanitic!',
    cancelled: 'Tip canceled',
    failed: 'The tip did not go through',
    pending: 'Your tip is awaiting approval',
  },
};

export const about = {
  title: 'About',
  open: 'About Nanitic',
  openDetail: 'Privacy and content sources',
  version: 'Version {{version}}',
  tagline: 'A nanitic is one of a queen’s first workers.',
  licenses: 'Licenses',
  licensesDetail: 'Open source software and fonts',
  privacy: {
    title: 'Privacy',
    storage:
      'Your colonies, journals and photos stay on this phone and in your own cloud backup. Nanitic has no account, no server and no ads.',
    usage:
      'Photos are saved without location data. Nanitic counts how often its features are used; the counts hold nothing that you wrote, and are never sent to us.',
  },
  content: {
    title: 'Content sources',
    authorship:
      'The care sheets, guides and drawings are model-written: an AI model made them, and no expert has reviewed them. Watch your own ants, and check a second source before a risky step.',
    names:
      'Names and subfamilies follow AntWiki’s list of valid species. Species were chosen with the trade data of Gippet, Sherpa and Bertelsmeier. EU restrictions follow Regulations 2022/1203 and 2025/1422. First aid was compared with advice from Ireland’s Health Service Executive, Anaphylaxis UK and Poison Control.',
    figures:
      'Colony sizes and queen numbers were compared with the trait tables of Bell-Roberts and others. Body sizes, flight months, nest climate, diapause, founding type and queen lifespans were compared with antkeeping.info, AntWiki, Ameisenwiki and other keepers’ and sellers’ sheets, where those had a figure.',
    estimates:
      'A source gave the nest temperature for 61 species and the need for diapause for 68. The rest, like active hours and worker and male lifespans, are typical estimates. The portraits are not an identification key. Laws change, so check yours.',
  },
};
