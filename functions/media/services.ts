export interface MediaServerServices {
  /** Server-side MediaStore access, for deliveries, takedowns and account erasure. */
  mediaStore?: {
    /** Removes the file or directory at `path`, recursively. Succeeds if `path` does not exist. */
    remove(path: string): Promise<void>;
  };
}
