import { createLabelSchema } from './fields';

// Messaging apps turn "scheme://", "name@host" and "host.tld" into links. "J.R. Smith" passes.
const LINK_PATTERN = /:\/\/|@|[\p{L}\p{N}][.。][\p{L}\p{N}]{2,}/u;

/** A name that can appear in a text message, so it cannot contain a link. */
export const personNameSchema = createLabelSchema('Enter a name.', 60).refine(
  (name) => !LINK_PATTERN.test(name.normalize('NFKC')),
  "A name can't look like a web or email address. Put a space after any period.",
);
