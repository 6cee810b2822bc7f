import { screen } from '@testing-library/react-native';

import { getSpecies } from '~/lib/catalog/catalog';
import { ANATOMY_PLATES, GUIDE_ARTICLES } from '~/lib/guides/guides';

import { launchApp, openSpeciesSheet, openTab, pressControl } from '../support/appDriver';

test('check 8: number 1 on the head plate is labeled with its part, and opens it', async () => {
  await launchApp();
  await openTab('Guides');
  await pressControl(/^Anatomy,/);
  await pressControl('Head', 'radio');

  await pressControl('Part 1, funiculus');

  expect(screen.getByRole('heading', { name: /Funiculus/ })).toBeVisible();
  expect(screen.getByText(ANATOMY_PLATES[1].parts[0].function)).toBeVisible();
});

test('check 9: a sheet, every guide and every plate load while network calls fail', async () => {
  const failNetworkCall = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  Object.assign(globalThis, {
    fetch: failNetworkCall,
    XMLHttpRequest: failNetworkCall,
    WebSocket: failNetworkCall,
  });
  await launchApp();

  await openSpeciesSheet('Lasius niger');
  expect(screen.getByText(getSpecies('lasius-niger').feeding)).toBeVisible();
  await pressControl('Back');

  await openTab('Guides');
  for (const { title, body } of GUIDE_ARTICLES) {
    await pressControl(new RegExp(`^${title},`));
    const lastHeading = body.match(/(?<=^## ).*/gm).at(-1);
    expect(screen.getByRole('heading', { name: lastHeading })).toBeVisible();
    await pressControl('Back');
  }

  await pressControl(/^Anatomy,/);
  for (const { id, caption } of ANATOMY_PLATES) {
    await pressControl(new RegExp(`^${id}$`, 'i'), 'radio');
    expect(JSON.stringify(screen.getByLabelText(caption).props.source)).not.toMatch(/https?:/);
  }
  expect(failNetworkCall).not.toHaveBeenCalled();
});
