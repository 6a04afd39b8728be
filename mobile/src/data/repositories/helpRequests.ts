import type { HelpRequest } from '@evenkeel/domain/helpRequests';
import { desc } from 'drizzle-orm';
import type { QueryExecutor } from '../database';
import { ALL_TIME, createPageQuery, matchPage, type PageQuery } from '../paging';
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

export async function findLatestHelpRequest(db: QueryExecutor): Promise<HelpRequest | null> {
  const [request] = await listHelpRequests(db, createPageQuery(ALL_TIME, 1));
  return request ?? null;
}
