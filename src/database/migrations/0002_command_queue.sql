CREATE TABLE `device_states` (
	`device_id` text PRIMARY KEY NOT NULL,
	`connection` text NOT NULL,
	`last_seen_at` text,
	`parameters` text NOT NULL
);

ALTER TABLE `commands` ADD `is_attempted` integer DEFAULT false NOT NULL;
ALTER TABLE `commands` ADD `clock_offset_ms` integer;
CREATE INDEX `commands_status_index` ON `commands` (`status`);