CREATE TABLE `diaryMarks` (
	`row` integer NOT NULL,
	`at` text NOT NULL,
	`projectId` text NOT NULL,
	PRIMARY KEY(`row`, `at`)
);
--> statement-breakpoint
CREATE INDEX `marksByTime` ON `diaryMarks` (`projectId`,`at`);--> statement-breakpoint
CREATE TABLE `facts` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`op` text NOT NULL,
	`tableName` text NOT NULL,
	`recordId` text NOT NULL,
	`payload` text NOT NULL,
	`baseSeq` integer NOT NULL,
	`at` text NOT NULL,
	`clockSkewMs` integer,
	`afterSigning` integer DEFAULT false NOT NULL,
	`state` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`lastError` text,
	`waitingSince` integer,
	`overdue` integer DEFAULT false NOT NULL,
	`doneAt` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outboxByState` ON `outbox` (`state`,`recordId`);--> statement-breakpoint
CREATE INDEX `outboxByAge` ON `outbox` (`doneAt`);--> statement-breakpoint
CREATE TABLE `files` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`kind` text NOT NULL,
	`size` integer NOT NULL,
	`sha256` text NOT NULL,
	`createdAt` text NOT NULL,
	`state` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`lastError` text,
	`waitingSince` integer,
	`overdue` integer DEFAULT false NOT NULL,
	`doneAt` integer
);
--> statement-breakpoint
CREATE INDEX `filesByState` ON `files` (`state`,`doneAt`);--> statement-breakpoint
CREATE TABLE `records` (
	`row` integer PRIMARY KEY NOT NULL,
	`tableName` text NOT NULL,
	`id` text NOT NULL,
	`projectId` text,
	`parentKey` text,
	`status` text,
	`createdAt` text,
	`seq` integer NOT NULL,
	`server` text,
	`local` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `recordsById` ON `records` (`tableName`,`id`);--> statement-breakpoint
CREATE INDEX `recordsByProject` ON `records` (`tableName`,`projectId`,`status`,`createdAt`);--> statement-breakpoint
CREATE INDEX `recordsByParent` ON `records` (`tableName`,`parentKey`,`projectId`);--> statement-breakpoint
CREATE INDEX `recordsChangedHere` ON `records` (`tableName`) WHERE local is not null;