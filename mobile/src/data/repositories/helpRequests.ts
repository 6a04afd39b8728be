import type { HelpRequest } from '@evenkeel/domain/helpRequests';
import { and, desc, not } from 'drizzle-orm';
import type { QueryExecutor } from '../database';
import { matchPage, type PageQuery } from '../paging';
import { helpRequests } from '../schema/help';

export function listHelpRequests(db: QueryExecutor, query: PageQuery): Promise<HelpRequest[]> {
  const { sentAt, id } = helpRequests;
  return db
    .select()
    .from(helpRequests)
    .where(matchPage(sentAt, id, query))
    .orderBy(desc(sentAt), desc(id))
    .limit(query.limit);
}

/** Leaves out requests that were cancelled or never sent. */
export async function findLatestHelpRequest(db: QueryExecutor): Promise<HelpRequest | null> {
  const [request] = await db
    .select()
    .from(helpRequests)
    .where(and(not(helpRequests.cancelled), not(helpRequests.historyOnly)))
    .orderBy(desc(helpRequests.sentAt))
    .limit(1);
  return request ?? null;
}
