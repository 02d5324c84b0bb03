import { expect, test } from './support/fixtures.mjs';
import { importRows } from './support/importRows.mjs';
import { planVisit } from './support/planSteps.mjs';
import { chooseFilter, exportCsv } from './support/reportSteps.mjs';
import {
  checkIn,
  checkOut,
  openTab,
  submitVisit,
} from './support/visitSteps.mjs';

const DATE = '2031-03-05';
const STORE = { name: 'Northgate Market', lat: 45.5, lng: -122.6 };

// In each of these, the date in UTC is not the local one.
for (const [timeZone, time] of [
  ['America/Guatemala', '23:45:00-06:00'],
  ['Pacific/Tongatapu', '00:15:00+13:00'],
]) {
  test.describe(timeZone, () => {
    test.use({ timezoneId: timeZone });

    test(`fault 13: a date picked at ${time} is the same in Plan, Route, Dashboard and the export`, async ({
      organization,
      supervisor,
      rep,
      openPhone,
    }) => {
      async function openPhoneAtTime(user) {
        const phone = await openPhone(user);
        await phone.device.setClock(`${DATE}T${time}`);
        await phone.device.restartApp();
        return phone;
      }
      const profile = await supervisor.request('GET', '/auth/profile');
      await supervisor.request('PUT', '/organization', {
        ...profile.organization,
        timeZone,
      });
      await importRows(organization, 'stores', [
        'code,name,lat,lng',
        `S1,${STORE.name},${STORE.lat},${STORE.lng}`,
      ]);

      const { page } = await openPhoneAtTime(supervisor);
      await planVisit(page, {
        repName: 'Test Rep',
        storeName: STORE.name,
        date: DATE,
      });
      await expect(page.getByRole('radio', { name: /March 5/ })).toBeChecked();

      const repPhone = await openPhoneAtTime(rep);
      await expect(repPhone.page.getByText(/Mar(ch)? 5/)).toBeVisible();
      await checkIn(repPhone, STORE);
      await checkOut(repPhone);
      await submitVisit(repPhone.page);
      await expect(repPhone.page.getByText('Synced.')).toBeVisible();

      await openTab(page, 'Dashboard');
      await chooseFilter(page, 'Date range', /^Today/);
      const { rows } = await exportCsv(page);
      expect(rows).toMatchObject([{ Date: DATE, Store: STORE.name }]);
    });
  });
}
