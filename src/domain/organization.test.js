import { buildOrganization, SCORE_TARGETS } from '../../dev/testing/records';
import { mergeSettings } from './organization';

test('saving keeps the settings and targets that changed elsewhere', () => {
  const base = buildOrganization();
  const changeSettings = (changes, targets) => ({
    ...base,
    ...changes,
    scoreTargets: { ...SCORE_TARGETS, ...targets },
  });
  const edited = changeSettings({ name: 'Mine' }, { popCompliancePct: null });
  const current = changeSettings({ currency: 'EUR' }, { availabilityPct: 80 });

  expect(mergeSettings(edited, base, current)).toEqual(
    changeSettings(
      { name: 'Mine', currency: 'EUR' },
      { popCompliancePct: null, availabilityPct: 80 },
    ),
  );
});
