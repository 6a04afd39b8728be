CREATE TABLE `deviceState` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `syncCursors` (
	`tableName` text PRIMARY KEY NOT NULL,
	`cursor` text
);
--> statement-breakpoint
CREATE TABLE `effectEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`rejectionReason` text,
	`effectNameId` text NOT NULL,
	`severity` integer NOT NULL,
	`at` text NOT NULL,
	`medicationId` text,
	`seizureId` text,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `effectEntriesPending` ON `effectEntries` (`id`) WHERE "effectEntries"."isPending" = 1;--> statement-breakpoint
CREATE INDEX `effectEntriesByTime` ON `effectEntries` (`at`,`id`);--> statement-breakpoint
CREATE INDEX `effectEntriesBySeizure` ON `effectEntries` (`seizureId`);--> statement-breakpoint
CREATE INDEX `effectEntriesByMedication` ON `effectEntries` (`medicationId`,`at`,`id`);--> statement-breakpoint
CREATE TABLE `effectNames` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`rejectionReason` text,
	`label` text NOT NULL,
	`kind` text NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `effectNamesPending` ON `effectNames` (`id`) WHERE "effectNames"."isPending" = 1;--> statement-breakpoint
CREATE TABLE `memos` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`rejectionReason` text,
	`title` text NOT NULL,
	`tag` text NOT NULL,
	`durationSec` integer NOT NULL,
	`fileUri` text NOT NULL,
	`remotePath` text,
	`includeInReport` integer NOT NULL,
	`remindAt` text,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `memosPending` ON `memos` (`id`) WHERE "memos"."isPending" = 1;--> statement-breakpoint
CREATE INDEX `memosByTime` ON `memos` (`createdAt`,`id`);--> statement-breakpoint
CREATE TABLE `seizureTypes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`rejectionReason` text,
	`label` text NOT NULL,
	`preset` integer NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `seizureTypesPending` ON `seizureTypes` (`id`) WHERE "seizureTypes"."isPending" = 1;--> statement-breakpoint
CREATE TABLE `seizures` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`rejectionReason` text,
	`startedAt` text NOT NULL,
	`durationSec` integer,
	`typeId` text NOT NULL,
	`severity` integer NOT NULL,
	`triggers` text NOT NULL,
	`memoId` text,
	`seizureCount` integer NOT NULL,
	`fromSleep` integer NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `seizuresPending` ON `seizures` (`id`) WHERE "seizures"."isPending" = 1;--> statement-breakpoint
CREATE INDEX `seizuresByTime` ON `seizures` (`startedAt`,`id`);--> statement-breakpoint
CREATE TABLE `caregivers` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`rejectionReason` text,
	`name` text NOT NULL,
	`phone` text NOT NULL,
	`relationship` text NOT NULL,
	`receivesHelp` integer NOT NULL,
	`receivesMissedDose` integer NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `helpRequests` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`rejectionReason` text,
	`sentAt` text NOT NULL,
	`lat` real,
	`lng` real,
	`deliveries` text NOT NULL,
	`cancelled` integer NOT NULL,
	`locationShared` integer NOT NULL,
	`historyOnly` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `helpRequestsByTime` ON `helpRequests` (`sentAt`,`id`);--> statement-breakpoint
CREATE TABLE `doseEvents` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`rejectionReason` text,
	`medicationId` text NOT NULL,
	`scheduledAt` text NOT NULL,
	`status` text NOT NULL,
	`actedAt` text,
	`localDate` text,
	`slotId` text,
	`doseAmount` real,
	`seizureId` text
);
--> statement-breakpoint
CREATE INDEX `doseEventsPending` ON `doseEvents` (`id`) WHERE "doseEvents"."isPending" = 1;--> statement-breakpoint
CREATE INDEX `doseEventsByActionTime` ON `doseEvents` (`actedAt`,`id`);--> statement-breakpoint
CREATE INDEX `doseEventsByScheduledTime` ON `doseEvents` (`scheduledAt`);--> statement-breakpoint
CREATE INDEX `doseEventsBySlot` ON `doseEvents` (`medicationId`,`localDate`,`slotId`,`status`,`deleted`);--> statement-breakpoint
CREATE INDEX `doseEventsBySeizure` ON `doseEvents` (`seizureId`);--> statement-breakpoint
CREATE TABLE `dosePlans` (
	`medicationId` text PRIMARY KEY NOT NULL,
	`timelineJson` text NOT NULL,
	`endDate` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `medicationSchedules` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`rejectionReason` text,
	`medicationId` text NOT NULL,
	`effectiveAt` text NOT NULL,
	`strength` real NOT NULL,
	`weekdays` text NOT NULL,
	`active` integer NOT NULL,
	`slots` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `medicationSchedulesPending` ON `medicationSchedules` (`id`) WHERE "medicationSchedules"."isPending" = 1;--> statement-breakpoint
CREATE TABLE `medications` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`rejectionReason` text,
	`name` text NOT NULL,
	`termCode` text,
	`unit` text NOT NULL,
	`form` text NOT NULL,
	`startDate` text NOT NULL,
	`endDate` text,
	`smsReminder` integer NOT NULL,
	`asNeeded` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `medicationsPending` ON `medications` (`id`) WHERE "medications"."isPending" = 1;--> statement-breakpoint
CREATE TABLE `plannedDoses` (
	`medicationId` text NOT NULL,
	`localDate` text NOT NULL,
	`slotId` text NOT NULL,
	`scheduledAt` text NOT NULL,
	`doseAmount` real NOT NULL,
	PRIMARY KEY(`medicationId`, `localDate`, `slotId`)
);
--> statement-breakpoint
CREATE INDEX `plannedDosesByTime` ON `plannedDoses` (`scheduledAt`);--> statement-breakpoint
CREATE TABLE `rings` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`rejectionReason` text,
	`pairedAt` text NOT NULL,
	`battery` integer NOT NULL,
	`lastSyncAt` text
);
--> statement-breakpoint
CREATE INDEX `ringsPending` ON `rings` (`id`) WHERE "rings"."isPending" = 1;--> statement-breakpoint
CREATE TABLE `sleepSessions` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` text NOT NULL,
	`deleted` integer NOT NULL,
	`isPending` integer NOT NULL,
	`rejectionReason` text,
	`ringId` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`validSec` integer NOT NULL,
	`avgSpo2` real NOT NULL,
	`minSpo2` real NOT NULL,
	`avgHr` real NOT NULL,
	`dipCount` integer NOT NULL,
	`score` integer,
	`recordings` text NOT NULL,
	`samples` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sleepSessionsPending` ON `sleepSessions` (`id`) WHERE "sleepSessions"."isPending" = 1;--> statement-breakpoint
CREATE INDEX `sleepSessionsByTime` ON `sleepSessions` (`start`,`id`);