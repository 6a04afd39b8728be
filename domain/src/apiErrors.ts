import * as z from 'zod';

/** The body of every error response. Clients branch on the status and `code`, never `message`. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });
