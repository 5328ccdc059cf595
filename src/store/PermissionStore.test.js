import { createTestStores, restartStores } from '../../test/createTestStores';

it.each(['full', 'partial', 'denied'])(
  'takes the status %s from the prompt',
  async status => {
    const { permission, mediaLibrary } = await createTestStores({
      permissionStatus: 'undetermined',
    });
    mediaLibrary.respondToPermissionRequest = async () => status;

    await permission.request();

    expect(permission.status).toBe(status);
  },
);

it('reads the status again in the foreground, without a prompt', async () => {
  const { permission, lifecycle, mediaLibrary } = await createTestStores();
  mediaLibrary.permissionStatus = 'partial';

  await lifecycle.handleForeground();

  expect(permission.status).toBe('partial');
  expect(mediaLibrary.permissionRequestCount).toBe(0);
});

it('hides a dismissed partial banner until the next launch', async () => {
  const app = await createTestStores({ permissionStatus: 'partial' });

  app.permission.dismissPartialBanner();
  await app.lifecycle.handleForeground();

  expect(app.permission.isPartialBannerVisible).toBe(false);
  expect((await restartStores(app)).permission.isPartialBannerVisible).toBe(
    true,
  );
});
