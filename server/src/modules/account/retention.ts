import type { Timestamp } from '@evenkeel/domain/time';
import type { ServerContext } from '../../context';
import { eraseExpiredRateLimits } from '../auth/rateLimits';
import { eraseExpiredCodes } from '../auth/verificationCodes';
import { eraseExpiredLocations } from '../help/locationLinks';
import { eraseOldAudio } from '../sleep/audioRelay';
import { eraseOldSms } from '../sms/retention';

export async function eraseExpiredData(context: ServerContext, now: Timestamp): Promise<void> {
  const { db, fileStorage } = context;
  await eraseExpiredLocations(context, now);
  await eraseOldAudio(db, now);
  await eraseExpiredCodes(db, now);
  await eraseExpiredRateLimits(db, now);
  await eraseOldSms(db, now);
  await fileStorage.removePartialFiles();
}
