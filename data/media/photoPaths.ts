/** MediaStore paths of the single photos that forms upload. `photoId` is a Firestore auto-id. */
export const getPhotoPath = (ownerId: string, directory: string, photoId: string): string =>
  `users/${ownerId}/${directory}/${photoId}.jpg`;

/** Returns null if `url` does not contain the file name of such a photo. */
export function getPhotoPathFromUrl(
  ownerId: string,
  directory: string,
  url: string,
): string | null {
  const photoId = /([A-Za-z0-9]{20})\.jpg/.exec(url)?.[1];
  return photoId ? getPhotoPath(ownerId, directory, photoId) : null;
}
