// A photo's cloud id is "photo.<cloud id of its record>.<UUID of its file>".
const PHOTO_ID_PREFIX = 'photo.';

export function getCloudPhotoId(ownerId: string, photoPath: string): string {
  const fileId = photoPath.slice(photoPath.lastIndexOf('/') + 1, photoPath.lastIndexOf('.'));
  return `${PHOTO_ID_PREFIX}${ownerId}.${fileId}`;
}

export function isCloudPhotoId(cloudId: string): boolean {
  return cloudId.startsWith(PHOTO_ID_PREFIX);
}

export function getPhotoOwnerId(photoId: string): string {
  return photoId.slice(PHOTO_ID_PREFIX.length, photoId.lastIndexOf('.'));
}
