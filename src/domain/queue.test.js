import { countPendingUploads } from './queue';

const buildPhotoItem = visitId => ({ table: 'photos', data: { visitId } });
const submission = { table: 'visitSubmissions', recordId: 'visit' };

test('a submitted visit with 4 photos is 4 pending uploads', () => {
  const photoItems = Array(4).fill(buildPhotoItem('visit'));

  expect(countPendingUploads([...photoItems, submission])).toBe(4);
});

test('a visit without unsent photos counts once', () => {
  const progress = { table: 'visitProgress', recordId: 'visit' };

  expect(countPendingUploads([progress, submission])).toBe(1);
});

test('each other edit counts once', () => {
  const items = [{ table: 'stores' }, buildPhotoItem(null), submission];

  expect(countPendingUploads(items)).toBe(3);
});
