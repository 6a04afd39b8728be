import { randomInt, randomUUID } from 'node:crypto';
import { codeRequestSchema, codeVerificationSchema } from '@evenkeel/domain/auth';
import { profileInputSchema, type Profile } from '@evenkeel/domain/profile';
import { pullRequestSchema, pushRequestSchema } from '@evenkeel/domain/sync';
import type { Clock } from '@evenkeel/domain/time';
import { mergeTimeZoneHistories, recordTimeZone } from '@evenkeel/domain/timeZoneHistory';
import { ZodError } from 'zod';
import { FakeMailer } from './FakeMailer';
import { InMemoryTables } from './InMemoryTables';

interface Account {
  id: string;
  email: string;
  profile: Profile | null;
  tables: InMemoryTables;
}

type Reply = [status: number, body?: object];

/**
 * Sign-in, profile and sync without a database, for screen tests. test/contract holds it and the
 * real server to the same behavior.
 */
export class InMemoryServer {
  readonly url = 'https://in-memory.example';
  readonly mailer = new FakeMailer();
  private readonly codesByEmail = new Map<string, string>();
  private readonly accountsByEmail = new Map<string, Account>();
  private readonly accountsByToken = new Map<string, Account>();

  constructor(readonly clock: Clock) {}

  readonly fetch = async (url: string, options: RequestInit): Promise<Response> => {
    const route = `${options.method} ${url.slice(this.url.length)}`;
    const token = new Headers(options.headers).get('authorization')?.replace('Bearer ', '') ?? '';
    try {
      const [status, body] = await this.handleRequest(
        route,
        token,
        options.body && JSON.parse(String(options.body)),
      );
      return body ? Response.json(body, { status }) : new Response(null, { status });
    } catch (error) {
      if (!(error instanceof ZodError)) throw error;
      return Response.json({ code: 'invalid_request', message: error.message }, { status: 400 });
    }
  };

  private async handleRequest(route: string, token: string, body: unknown): Promise<Reply> {
    if (route === 'POST /auth/request') return this.sendCode(body);
    if (route === 'POST /auth/verify') return this.verifyCode(body);

    const account = this.accountsByToken.get(token);
    if (!account) {
      return [401, { code: 'unauthorized', message: 'Missing or invalid Bearer token' }];
    }
    const notFoundReply: Reply = [404, { code: 'not_found', message: `${route} not found` }];
    switch (route) {
      case 'POST /auth/sign-out':
        this.accountsByToken.delete(token);
        return [204];
      case 'GET /profile':
        return account.profile ? [200, account.profile] : notFoundReply;
      case 'PUT /profile':
        return [200, this.saveProfile(account, body)];
      case 'GET /sync/status':
        return [200, { cursors: account.tables.getLatestCursors(), profile: account.profile }];
      case 'POST /sync/pull': {
        const { table, since } = pullRequestSchema.parse(body);
        return [200, account.tables.pullRows(table, since)];
      }
      case 'POST /sync/push': {
        const { table, rows } = pushRequestSchema.parse(body);
        return [200, account.tables.pushRows(table, rows)];
      }
      default:
        return notFoundReply;
    }
  }

  private async sendCode(body: unknown): Promise<Reply> {
    const { email } = codeRequestSchema.parse(body);
    const code = String(randomInt(100_000, 1_000_000));
    this.codesByEmail.set(email, code);
    await this.mailer.sendEmail({ to: email, subject: 'Sign-in code', text: code });
    return [204];
  }

  private verifyCode(body: unknown): Reply {
    const { email, code } = codeVerificationSchema.parse(body);
    if (this.codesByEmail.get(email) !== code) {
      return [401, { code: 'invalid_code', message: 'Wrong or expired code' }];
    }
    const account = this.accountsByEmail.get(email) ?? {
      id: randomUUID(),
      email,
      profile: null,
      tables: new InMemoryTables(),
    };
    const token = randomUUID();
    this.codesByEmail.delete(email);
    this.accountsByEmail.set(email, account);
    this.accountsByToken.set(token, account);
    return [200, { token, userId: account.id }];
  }

  private saveProfile(account: Account, body: unknown): Profile {
    const input = profileInputSchema.parse(body);
    const now = this.clock.getNow();
    const history = mergeTimeZoneHistories(
      account.profile?.timeZoneHistory ?? [],
      input.timeZoneHistory,
    );
    account.profile = {
      ...input,
      timeZoneHistory: recordTimeZone(history, input.timeZone, now),
      id: account.id,
      email: account.email,
      createdAt: account.profile?.createdAt ?? now,
      premium: false,
      supportContact: null,
      phoneVerified: false,
      smsOptedOut: false,
      smsCappedDate: null,
    };
    return account.profile;
  }
}
