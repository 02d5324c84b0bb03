/** Returns the directory of one user's files, relative to the documents directory. */
export function getUserDirectory(userId) {
  return `users/${userId}`;
}

/** Returns the path of a visit photo or a reference image. */
export function getPhotoPath(userId, photoId) {
  return `${getUserDirectory(userId)}/photos/${photoId}.jpg`;
}
