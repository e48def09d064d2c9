import { z } from 'zod';
import { unique } from '../lists';

// The last character class excludes punctuation that belongs to the surrounding sentence.
const urlPattern = /https?:\/\/[^\s<>"]*[^\s<>".,;:!?)'’”]/gi;

/** Returns the distinct web links in a message's `body`. */
export const listLinks = (body: string): URL[] =>
  unique(body.match(urlPattern) ?? [])
    .filter((text) => z.httpUrl().safeParse(text).success)
    .map((text) => new URL(text));
