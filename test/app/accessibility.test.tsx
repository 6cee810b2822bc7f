import { fireEvent, screen } from '@testing-library/react-native';
import { Modal, StyleSheet } from 'react-native';

import { createColony, createEntry } from '../../dev/recordFactories';
import { flushUpdates, launchApp } from '../support/appDriver';

/** In points, from Apple's Human Interface Guidelines. */
const MIN_TARGET_SIZE = 44;

const colony = createColony({ name: 'Q1', stage: 'Founding' });
const entries = [
  createEntry(colony.id, { type: 'count', workers: 5 }),
  createEntry(colony.id, { type: 'feeding', food: 'Honey' }),
];

const PHOTO_GRID_PATH = [/^Q1,/, 'Photo', 'Add entry', 'Take photo', 'Save'];

/** The labels to press, from launch, to reach each screen. */
const SCREEN_PATHS = {
  Colonies: ['Founding, 1 colony'],
  Round: ['Log a round'],
  'Colony form': ['Add colony', 'Take photo'],
  'Species picker': ['Add colony', 'Species, Unknown'],
  'Colony detail': [/^Q1,/],
  'Stage sheet': [/^Q1,/, 'Stage, Founding'],
  'Photo grid': PHOTO_GRID_PATH,
  'Journal photo': [...PHOTO_GRID_PATH, 'View photo, Today'],
  'Feeding form': ['Feed Q1'],
  'Watering form': ['Feed Q1', 'Watering'],
  'Count form': [/^Q1,/, /^Count, /],
  'Photo form': ['Feed Q1', 'Photo'],
  'Move form': ['Feed Q1', 'Move'],
  'Note form': ['Feed Q1', 'Note'],
  'Form photo': ['Add colony', 'Take photo', 'View photo'],
  Catalog: ['Catalog'],
  'Species sheet': ['Catalog', /^Atta cephalotes,/],
  Definition: ['Catalog', /^Atta cephalotes,/, 'Claustral'],
  Share: ['Catalog', /^Atta cephalotes,/, 'Share'],
  Guides: ['Guides'],
  Article: ['Guides', /^Ecology,/],
  Anatomy: ['Guides', /^Anatomy,/, 'Part 7, mandible'],
  'Waist comparison': ['Guides', /^Anatomy,/, 'Waist comparison'],
  Glossary: ['Guides', /^Glossary,/],
  Settings: ['Settings'],
  About: ['Settings', 'About Nanitic'],
  Licenses: ['Settings', 'Licenses'],
};

async function openScreen(labels) {
  await launchApp({ colonies: [colony, createColony({ name: 'Q2' })], entries });
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await flushUpdates();
  }
}

/** The host elements that handle a press or text input, and are exposed to screen readers. */
function listControls() {
  return screen.root.findAll(
    ({ type, props }) =>
      typeof type === 'string' &&
      !props['aria-hidden'] &&
      Boolean(props.onClick ?? props.onPress ?? props.onChangeText),
  );
}

function findProblems({ type, props }) {
  const label = props.accessibilityLabel ?? props['aria-label'];
  const { minWidth = 0, minHeight = 0 } = StyleSheet.flatten(props.style) ?? {};
  // A text input has a native role, and a link in running text has the size of its words.
  return [
    !label && `${type} has no label`,
    !props.role && type !== 'TextInput' && `"${label}" has no role`,
    type === 'View' && Math.min(minWidth, minHeight) < MIN_TARGET_SIZE && `"${label}" is too small`,
  ].filter(Boolean);
}

test.each(Object.entries(SCREEN_PATHS))(
  '%s: every control has a role, a label and a 44 pt target',
  async (_, labels) => {
    await openScreen(labels);

    const controls = listControls();

    expect(controls.length).toBeGreaterThan(0);
    expect(controls.flatMap(findProblems)).toEqual([]);
  },
);

test.each(['Species picker', 'Stage sheet', 'Definition'])(
  "%s closes with Android's back button",
  async (name) => {
    await openScreen(SCREEN_PATHS[name]);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.queryByLabelText('Close')).toBeNull();
  },
);
