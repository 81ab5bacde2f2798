import { getPhotoStatus } from './photoStatus';

test.each([
  [{ uploadState: 'queued' }, 'Waiting to upload'],
  [{ uploadState: 'uploading' }, 'Uploading'],
  [{ uploadState: 'uploaded' }, 'Uploaded'],
  [{ uploadState: 'failed', attempts: 4 }, 'Waiting to retry'],
  [{ uploadState: 'failed', attempts: 5 }, 'Upload failed'],
  [{ uploadState: 'uploaded', rejectReason: 'Too many photos' }, 'Not accepted'],
])('a photo with %j is labelled %s', (fields, expectedLabel) => {
  expect(getPhotoStatus({ attempts: 0, rejectReason: null, ...fields }).label).toBe(expectedLabel);
});
