import { createTestStores, restartStores } from '../../test/createTestStores';

it('starts with the strictness normal', async () => {
  const { settings } = await createTestStores();

  expect(settings.values.defaultStrictness).toBe('normal');
});

it('keeps a change across a restart', async () => {
  const app = await createTestStores();

  app.settings.update({ defaultStrictness: 'loose' });

  const { settings } = await restartStores(app);
  expect(settings.values.defaultStrictness).toBe('loose');
});
