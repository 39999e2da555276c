CREATE TABLE `order_tombstones` (
	`work_order_id` text PRIMARY KEY NOT NULL
);

CREATE TABLE `outbox_items` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`work_order_id` text,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`op` text NOT NULL,
	`version` integer,
	`payload` text,
	`state` text DEFAULT 'pending' NOT NULL,
	`is_sent` integer DEFAULT false NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`last_error` text,
	`next_attempt_at` text,
	`acknowledged_at` text
);

CREATE UNIQUE INDEX `outbox_items_id_unique` ON `outbox_items` (`id`);
CREATE INDEX `outbox_items_state_index` ON `outbox_items` (`state`,`work_order_id`);
CREATE INDEX `outbox_items_entity_index` ON `outbox_items` (`entity`,`entity_id`);
CREATE TABLE `sync_conflicts` (
	`work_order_id` text NOT NULL,
	`field` text NOT NULL,
	`old_value` text,
	`new_value` text,
	PRIMARY KEY(`work_order_id`, `field`)
);

CREATE TABLE `sync_notices` (
	`work_order_id` text NOT NULL,
	`kind` text NOT NULL,
	`order_number` text,
	PRIMARY KEY(`work_order_id`, `kind`)
);

CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`epoch` text NOT NULL,
	`last_pulled_at` text
);
