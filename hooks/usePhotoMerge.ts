import { useState } from 'react';

type PhotoUrl = string | null;

/**
 * Returns a function that gives the photo URL to save. A form that did not change its photo keeps
 * `storedUrl`, because another device may have replaced the photo, which deletes the older file.
 */
export function usePhotoMerge(storedUrl: PhotoUrl): (formUrl: PhotoUrl) => PhotoUrl {
  const [initialUrl] = useState(storedUrl);
  return (formUrl) => (formUrl === initialUrl ? storedUrl : formUrl);
}
