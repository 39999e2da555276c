CREATE TABLE `device_removals` (
	`id` text PRIMARY KEY NOT NULL,
	`work_order_id` text NOT NULL,
	`device_id` text NOT NULL,
	`disposition` text NOT NULL,
	`removed_at` text NOT NULL,
	`previous_vehicle_id` text,
	FOREIGN KEY (`work_order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE INDEX `device_removals_work_order_id_index` ON `device_removals` (`work_order_id`);
CREATE TABLE `mountings` (
	`vehicle_id` text NOT NULL,
	`device_id` text NOT NULL,
	`order_number` text NOT NULL,
	`completed_at` text NOT NULL,
	`entries` text NOT NULL,
	`photo_key` text,
	`parameters` text NOT NULL,
	PRIMARY KEY(`vehicle_id`, `device_id`)
);

ALTER TABLE `templates` ADD `work_order_type` text DEFAULT 'install' NOT NULL;
ALTER TABLE `sync_state` ADD `clock_offset_ms` integer DEFAULT 0 NOT NULL;
ALTER TABLE `work_orders` ADD `sign_off` text;
ALTER TABLE `work_orders` ADD `failure_reason` text;
ALTER TABLE `work_orders` ADD `failure_note` text;