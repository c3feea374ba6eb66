ALTER TABLE `records` RENAME COLUMN `parentKey` TO `key1`;--> statement-breakpoint
DROP INDEX `recordsByParent`;--> statement-breakpoint
ALTER TABLE `records` ADD `key2` text;--> statement-breakpoint
ALTER TABLE `records` ADD `key3` text;--> statement-breakpoint
CREATE INDEX `recordsByKey1` ON `records` (`tableName`,`key1`,`projectId`) WHERE key1 is not null;--> statement-breakpoint
CREATE INDEX `recordsByKey2` ON `records` (`tableName`,`key2`,`projectId`) WHERE key2 is not null;--> statement-breakpoint
CREATE INDEX `recordsByKey3` ON `records` (`tableName`,`key3`,`projectId`) WHERE key3 is not null;--> statement-breakpoint
ALTER TABLE `outbox` ADD `title` text;