import { screen } from '@testing-library/react-native';
import { buildCopies } from '../builders';
import {
  getControl,
  getHeading,
  launchAndScan,
  launchApp,
  restartApp,
  returnToForeground,
  tap,
} from './appDriver';

const PARTIAL_BANNER = 'Working with a partial selection';

async function answerPermissionPrompt(status) {
  const app = await launchApp({ permissionStatus: 'undetermined' });
  app.mediaLibrary.respondToPermissionRequest = async () => status;
  await tap('Allow photo access');
  return app;
}

describe('Welcome', () => {
  it('does not prompt before the tap', async () => {
    const { mediaLibrary } = await launchApp({
      permissionStatus: 'undetermined',
    });

    expect(getControl('Allow photo access')).toBeOnTheScreen();
    expect(mediaLibrary.permissionRequestCount).toBe(0);
  });

  it.each(['full', 'partial'])('opens Home once access is %s', async status => {
    await answerPermissionPrompt(status);

    expect(getHeading('No scans yet')).toBeOnTheScreen();
  });

  it('stays open after a denial', async () => {
    await answerPermissionPrompt('denied');

    expect(getHeading('Scanning needs photo access')).toBeOnTheScreen();
  });

  it('opens the system settings after a denial', async () => {
    const { mediaLibrary } = await answerPermissionPrompt('denied');

    await tap('Open settings');

    expect(mediaLibrary.settingsOpenCount).toBe(1);
  });

  it('leads to Home through Not now', async () => {
    await answerPermissionPrompt('denied');

    await tap('Not now');

    expect(getControl('Photo access, No access')).toBeOnTheScreen();
  });

  it('opens Home when access was granted in the system settings', async () => {
    const { mediaLibrary } = await answerPermissionPrompt('denied');
    mediaLibrary.permissionStatus = 'full';

    await returnToForeground();

    expect(getControl('Photo access, All photos')).toBeOnTheScreen();
  });
});

describe('partial access', () => {
  it('says beforehand what the free scan will cover', async () => {
    await launchApp({ permissionStatus: 'partial' });

    expect(
      screen.getByText(/free scan will cover only the photos you chose/),
    ).toBeOnTheScreen();
  });

  it('keeps a dismissed banner away for the rest of the launch', async () => {
    await launchApp({ permissionStatus: 'partial' });
    await tap('Dismiss');

    await returnToForeground();

    expect(screen.queryByText(PARTIAL_BANNER)).toBeNull();
  });

  it('shows the banner again on the next launch', async () => {
    const app = await launchApp({ permissionStatus: 'partial' });
    await tap('Dismiss');

    await restartApp(app);

    expect(screen.getByText(PARTIAL_BANNER)).toBeOnTheScreen();
  });
});

describe('access removed after a scan', () => {
  async function scanAndRevokeAccess() {
    const app = await launchAndScan({ files: buildCopies('copy', 2) });
    app.mediaLibrary.permissionStatus = 'denied';
    await returnToForeground();
    return app;
  }

  it('shows the results with placeholders', async () => {
    await scanAndRevokeAccess();

    expect(screen.getByText('Photo access removed')).toBeOnTheScreen();
    expect(screen.getAllByTestId('photo-placeholder')).toHaveLength(2);
  });

  it('asks for access on Review', async () => {
    await scanAndRevokeAccess();

    await tap('Review deletion');

    expect(getHeading('Photo access removed')).toBeOnTheScreen();
  });

  it('continues on Review once access is back', async () => {
    const { mediaLibrary } = await scanAndRevokeAccess();
    await tap('Review deletion');
    mediaLibrary.permissionStatus = 'full';

    await returnToForeground();

    expect(getControl('Delete 1 file')).toBeEnabled();
  });
});
