import { createDiskFileStorage } from './adapters/fileStorage';
import { createKannelSmsSender } from './adapters/kannel';
import { createSmtpMailer } from './adapters/mailer';
import { systemClock } from './adapters/systemClock';
import { buildApp } from './app';
import { runCommand } from './commands/runCommand';
import { parseConfig, productionConfigSchema } from './config';
import { createServerContext } from './context';
import { migrateDatabase } from './db/migrate';
import { createLogger } from './logger';
import { runServer } from './runServer';

runCommand(async () => {
  const config = parseConfig(productionConfigSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const context = createServerContext(config, {
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    smsSender: createKannelSmsSender(config, logger),
    fileStorage: createDiskFileStorage(config.FILE_STORAGE_DIRECTORY),
  });
  await migrateDatabase(context);
  await runServer(await buildApp(context), context);
});
