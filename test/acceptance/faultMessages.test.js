import { screen } from '@testing-library/react-native';
import { buildCopies } from '../builders';
import { FakeStorage } from '../FakeStorage';
import {
  getHeading,
  launchAndScan,
  launchApp,
  restartApp,
  tap,
} from './appDriver';

const files = buildCopies('copy', 2);

describe('fault messages', () => {
  it('says on Results that a full phone could not save them', async () => {
    const storage = new FakeStorage();
    storage.isFull = true;

    await launchAndScan({ files, storage });

    expect(screen.getByText("KeepOne couldn't save")).toBeOnTheScreen();
  });

  it('says on Home that a record was corrupt', async () => {
    await launchApp({ storage: new FakeStorage([['settings', '{']]) });

    expect(
      screen.getByText("Some saved data couldn't be read"),
    ).toBeOnTheScreen();
  });

  it('does not present lost results as cleaned', async () => {
    const app = await launchAndScan({ files });
    app.storage.set(
      app.storage.getAllKeys().find(key => key.endsWith('/groups/0')),
      '{',
    );
    await restartApp(app);

    await tap('Open last results');

    expect(getHeading('Results lost')).toBeOnTheScreen();
  });

  it('asks for an update when the data has a newer schema', async () => {
    await launchApp({ storage: new FakeStorage([['schemaVersion', '2']]) });

    expect(getHeading('Update KeepOne')).toBeOnTheScreen();
  });

  it('leads back to Home after a render error', async () => {
    const { mediaLibrary } = await launchApp();
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    mediaLibrary.deletionPolicy = null;
    await tap(/^Reports/);

    await tap('Back to Home');

    consoleError.mockRestore();
    expect(getHeading('No scans yet')).toBeOnTheScreen();
  });
});
