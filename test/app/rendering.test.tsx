import { createColony } from '../../dev/recordFactories';
import { advanceTime, launchApp, openTab, pressControl, typeText } from '../support/appDriver';

const mockRenderedIds = [];

/** Wraps `Component` in a Profiler, which reports each commit that renders anything inside it. */
function mockProfiledComponent(Component, getId) {
  const { memo, Profiler } = jest.requireActual('react');
  function ProfiledComponent(props) {
    return (
      <Profiler id={getId(props)} onRender={(id) => mockRenderedIds.push(id)}>
        <Component {...props} />
      </Profiler>
    );
  }
  const isMemoized = typeof Component === 'object';
  return isMemoized ? memo(ProfiledComponent) : ProfiledComponent;
}

jest.mock('~/components/catalog/CatalogRow', () => ({
  CatalogRow: mockProfiledComponent(
    jest.requireActual('~/components/catalog/CatalogRow').CatalogRow,
    ({ species }) => species.id,
  ),
}));
jest.mock('~/components/colonies/ColonyCard', () => ({
  ColonyCard: mockProfiledComponent(
    jest.requireActual('~/components/colonies/ColonyCard').ColonyCard,
    ({ colony }) => colony.name,
  ),
}));
jest.mock('~/components/colonies/NestPanel', () => ({
  NestPanel: mockProfiledComponent(
    jest.requireActual('~/components/colonies/NestPanel').NestPanel,
    () => 'NestPanel',
  ),
}));
jest.mock('~/components/colonies/StageFilterBar', () => ({
  StageFilterBar: mockProfiledComponent(
    jest.requireActual('~/components/colonies/StageFilterBar').StageFilterBar,
    () => 'StageFilterBar',
  ),
}));

async function recordRenders(action) {
  await advanceTime(5000);
  mockRenderedIds.length = 0;
  await action();
  return mockRenderedIds;
}

beforeEach(async () => {
  await launchApp({ colonies: [createColony({ name: 'Q1' }), createColony({ name: 'Q2' })] });
});

test('toggling a favorite renders one row', async () => {
  await openTab('Catalog');

  const renderedIds = await recordRenders(() => pressControl('Favorite Anochetus risii'));

  expect(renderedIds).toEqual(['anochetus-risii']);
});

test('the minute tick renders only the nest panel', async () => {
  const renderedIds = await recordRenders(() => advanceTime(60_000));

  expect(renderedIds).toEqual(['NestPanel']);
});

test("saving a feeding renders only that colony's card", async () => {
  await pressControl('Feed Q2');
  await typeText('Food', 'Honey');

  const renderedIds = await recordRenders(() => pressControl('Save'));

  expect(renderedIds.filter((id) => id.startsWith('Q'))).toEqual(['Q2']);
});
