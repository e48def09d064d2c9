import type { z } from 'zod';

/** One server call: the schema of its input, and the type of its reply. */
export interface CallSpec<Input extends z.ZodType = z.ZodType, Reply = unknown> {
  input: Input;
  /** Never set: it only carries the type. Replies are JSON, so instants are ISO strings. */
  reply?: [Reply];
}

/** A call that replies with nothing. */
export const takes = <Input extends z.ZodType>(input: Input): CallSpec<Input, void> => ({ input });

/** A call with a reply: `replies<{ childId: string }>().takes(schema)`. */
export const replies = <Reply>() => ({
  takes: <Input extends z.ZodType>(input: Input): CallSpec<Input, Reply> => ({ input }),
});
