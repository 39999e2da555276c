PRAGMA foreign_keys=OFF;
CREATE TABLE `__new_outbox_items` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`work_order_id` text,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`op` text NOT NULL,
	`version` integer,
	`payload` text NOT NULL,
	`state` text DEFAULT 'pending' NOT NULL,
	`is_sent` integer DEFAULT false NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`last_error` text,
	`next_attempt_at` text,
	`acknowledged_at` text
);

INSERT INTO `__new_outbox_items`("sequence", "id", "work_order_id", "entity", "entity_id", "op", "version", "payload", "state", "is_sent", "attempts", "last_error", "next_attempt_at", "acknowledged_at") SELECT "sequence", "id", "work_order_id", "entity", "entity_id", "op", "version", "payload", "state", "is_sent", "attempts", "last_error", "next_attempt_at", "acknowledged_at" FROM `outbox_items`;
DROP TABLE `outbox_items`;
ALTER TABLE `__new_outbox_items` RENAME TO `outbox_items`;
PRAGMA foreign_keys=ON;
CREATE UNIQUE INDEX `outbox_items_id_unique` ON `outbox_items` (`id`);
CREATE INDEX `outbox_items_state_index` ON `outbox_items` (`state`,`work_order_id`);
CREATE INDEX `outbox_items_entity_index` ON `outbox_items` (`entity`,`entity_id`);
CREATE INDEX `outbox_items_acknowledged_at_index` ON `outbox_items` (`acknowledged_at`);
CREATE TABLE `__new_sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL,
	`epoch` text NOT NULL,
	`last_pulled_at` text
);

INSERT INTO `__new_sync_state`("id", "cursor", "epoch", "last_pulled_at") SELECT "id", "cursor", "epoch", "last_pulled_at" FROM `sync_state`;
DROP TABLE `sync_state`;
ALTER TABLE `__new_sync_state` RENAME TO `sync_state`;
CREATE TABLE `__new_sync_conflicts` (
	`work_order_id` text NOT NULL,
	`field` text NOT NULL,
	`old_value` text,
	`new_value` text,
	PRIMARY KEY(`work_order_id`, `field`),
	FOREIGN KEY (`work_order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE cascade
);

INSERT INTO `__new_sync_conflicts`("work_order_id", "field", "old_value", "new_value") SELECT "work_order_id", "field", "old_value", "new_value" FROM `sync_conflicts`;
DROP TABLE `sync_conflicts`;
ALTER TABLE `__new_sync_conflicts` RENAME TO `sync_conflicts`;