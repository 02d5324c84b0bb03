import { expect } from '@playwright/test';
import { requestSignInMail } from '../../dev/mail/mailClient.mjs';

/** Returns the controls of the simulated phone in `page`. */
function createDeviceDriver(page) {
  const bindControl =
    (serviceName, methodName) =>
    (...args) =>
      page.evaluate(
        call =>
          window.device.services[call.serviceName][call.methodName](
            ...call.args,
          ),
        { serviceName, methodName, args },
      );

  return {
    setAirplaneMode: isOn => bindControl('network', 'setOnline')(!isOn),
    setPosition: bindControl('location', 'setPosition'),
    setPositionNear: bindControl('location', 'setPositionNear'),
    setPermission: bindControl('permissions', 'set'),
    setCameraAvailable: bindControl('camera', 'setAvailable'),
    setClock: bindControl('clock', 'set'),
    advanceClock: bindControl('clock', 'advance'),
    openLink: bindControl('links', 'open'),
    hasFile: bindControl('files', 'exists'),
    removeFile: bindControl('files', 'remove'),
    failStatements: bindControl('databases', 'failStatements'),
    stopFailing: bindControl('databases', 'stopFailing'),
    delayStatements: bindControl('databases', 'delayStatements'),
    stopDelaying: bindControl('databases', 'stopDelaying'),
    getHaptics: () =>
      page.evaluate(() => window.device.services.haptics.triggered),
    foregroundApp: () => page.evaluate(() => window.device.foregroundApp()),
    restartApp: () => page.reload(),
  };
}

/** Opens the app in `page`, signed out, and returns the phone's controls. */
export async function launchApp(stack, page) {
  await page.goto(`${stack.previewUrl}/phone.html`);
  await expect(page.getByRole('textbox', { name: /email/i })).toBeVisible();
  return createDeviceDriver(page);
}

/** Signs `email` in on a signed-out phone by opening the mailed link. */
export async function signInByLink(stack, { page, device }, email) {
  const { appUrl } = await requestSignInMail(stack, email);
  await device.openLink(appUrl);
  await expect(page.getByRole('tablist')).toBeVisible();
}
