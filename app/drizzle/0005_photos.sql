CREATE TABLE `photoMarks` (
	`row` integer NOT NULL,
	`fileId` text NOT NULL,
	`tableName` text NOT NULL,
	`projectId` text NOT NULL,
	`at` text,
	`source` text,
	`locationId` text,
	`itpId` text,
	`itemId` text,
	`words` text NOT NULL,
	PRIMARY KEY(`row`, `fileId`)
);
--> statement-breakpoint
CREATE INDEX `photosByFile` ON `photoMarks` (`fileId`);--> statement-breakpoint
CREATE INDEX `photosByTime` ON `photoMarks` (`projectId`,`at`,`fileId`);--> statement-breakpoint
ALTER TABLE `files` ADD `takenAt` text;--> statement-breakpoint
ALTER TABLE `files` ADD `source` text;--> statement-breakpoint
ALTER TABLE `files` ADD `originalId` text;