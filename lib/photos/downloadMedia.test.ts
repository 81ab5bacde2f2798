import { NetworkError } from '@/lib/api/errors';
import { getPhoto } from '@/tests/support/session/sessionActions';
import { createSyncedSession } from '@/tests/support/session/testSession';

import { downloadPhoto, downloadThumbnail } from './downloadMedia';

test.each([
  ['photo', downloadPhoto],
  ['thumbnail', downloadThumbnail],
])("a captive portal's page is not stored as a %s", async (_, downloadFile) => {
  const { server, session } = await createSyncedSession();
  const photo = server.addPhoto({ questionId: 'doors' });
  await session.sync.syncNow();
  server.interceptRequest = () => ({ status: 200, body: '<html>Guest Wi-Fi</html>' });

  await expect(downloadFile(session, photo)).rejects.toThrow(NetworkError);

  expect(await getPhoto(session, photo.id)).toMatchObject({ localUri: null, thumbnailUri: null });
});
