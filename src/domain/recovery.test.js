import { buildVisit, buildVisitDocument } from '../../dev/testing/records';
import { isServerBehind } from './recovery';

const EARLIER = '2027-01-11T09:00:00Z';
const LATER = '2027-01-12T09:00:00Z';

const buildCopy = (status, submissionRevision, updatedAt, document = null) =>
  buildVisit({ status, submissionRevision, updatedAt, document });

test.each([
  ['is the same', ['synced', 0, LATER], ['synced', 0, LATER], false],
  ['was reviewed since', ['synced', 0, EARLIER], ['synced', 0, LATER], false],
  [
    'was rejected since',
    ['synced', 0, EARLIER],
    ['in_progress', 1, LATER],
    false,
  ],
  [
    'was started since its skip',
    ['skipped', 0, EARLIER],
    ['in_progress', 0, LATER],
    false,
  ],
  ['lacks the skip', ['skipped', 0, LATER], ['in_progress', 0, EARLIER], true],
  [
    'lacks the rejection',
    ['in_progress', 1, LATER],
    ['synced', 0, EARLIER],
    true,
  ],
  [
    'was moved since the restore',
    ['synced', 0, EARLIER],
    ['planned', 0, LATER],
    true,
  ],
  [
    'holds another phone’s submit',
    ['synced', 0, EARLIER],
    ['synced', 0, LATER, buildVisitDocument()],
    true,
  ],
])('a visit that %s on the server', (_name, local, server, expected) => {
  expect(isServerBehind(buildCopy(...local), buildCopy(...server))).toBe(
    expected,
  );
});
