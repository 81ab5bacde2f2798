import type { Queryable } from '@/lib/database/Database';

interface ReferenceImage {
  id: string;
  /** A path for FileStore.getUri, or null if the image is not on this device. */
  localUri: string | null;
}

/** Returns one entry per id, in order, also for an image whose row has not been pulled yet. */
export function getReferenceImages(
  database: Queryable,
  imageIds: string[],
): Promise<ReferenceImage[]> {
  return database.query(
    `SELECT ids.value AS id, localUri
     FROM json_each(?) AS ids LEFT JOIN reference_images ON reference_images.id = ids.value
     ORDER BY ids.key`,
    [JSON.stringify(imageIds)],
  );
}
