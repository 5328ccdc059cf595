import { IMPLEMENTATIONS } from './implementations';
import { addAsset, listIds } from './listAssets';

describe.each(IMPLEMENTATIONS)('%s permission', (_, setUp) => {
  it.each(['undetermined', 'denied', 'partial', 'full'])(
    'reports %s without prompting',
    async status => {
      const { device, library } = setUp();
      device.setPermission(status);

      expect(await library.getPermissionStatus()).toBe(status);
      expect(device.permissionRequestCount).toBe(0);
    },
  );

  it.each(['denied', 'partial', 'full'])(
    'resolves a request with the response %s',
    async response => {
      const { device, library } = setUp();
      device.setPermission('undetermined');
      device.permissionResponse = response;

      expect(await library.requestPermission()).toBe(response);
    },
  );

  it('opens the system settings', async () => {
    const { device, library } = setUp();

    await library.openSystemSettings();

    expect(device.settingsOpenCount).toBe(1);
  });

  it.each(['undetermined', 'denied'])(
    'finds nothing, without prompting, while %s',
    async status => {
      const { device, library } = setUp();
      const asset = await addAsset({ device, library });
      device.setPermission(status);

      expect(await listIds(library)).toEqual([]);
      expect(await library.statAssets([asset])).toEqual(new Map());
      expect(device.permissionRequestCount).toBe(0);
    },
  );

  it('finds only the granted photos under partial access', async () => {
    const { device, library } = setUp();
    const grantedAsset = await addAsset({ device, library });
    const otherAsset = await addAsset({ device, library });
    device.setPermission('partial', [grantedAsset.id]);

    const stats = await library.statAssets([grantedAsset, otherAsset]);

    expect([...stats.keys()]).toEqual([grantedAsset.id]);
    expect(await listIds(library)).toEqual([grantedAsset.id]);
  });
});
