CREATE TABLE `handovers` (
	`id` text PRIMARY KEY NOT NULL,
	`work_order_id` text NOT NULL,
	`device_id` text NOT NULL,
	`address` text NOT NULL,
	`status` text NOT NULL,
	`error_code` text,
	`requested_at` text NOT NULL,
	`finished_at` text,
	FOREIGN KEY (`work_order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE INDEX `handovers_work_order_id_index` ON `handovers` (`work_order_id`);
CREATE TABLE `sensor_calibrations` (
	`id` text PRIMARY KEY NOT NULL,
	`work_order_id` text NOT NULL,
	`device_id` text NOT NULL,
	`sensor` text NOT NULL,
	`points` text NOT NULL,
	`calibrated_at` text NOT NULL,
	FOREIGN KEY (`work_order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE UNIQUE INDEX `sensor_calibrations_sensor_index` ON `sensor_calibrations` (`work_order_id`,`device_id`,`sensor`);
ALTER TABLE `companies` ADD `fleet_platform_address` text;
ALTER TABLE `devices` ADD `sim_phone_number` text;
ALTER TABLE `devices` ADD `iccid` text;
ALTER TABLE `templates` ADD `input_tests` text DEFAULT '[]' NOT NULL;
ALTER TABLE `templates` ADD `wired_ignition` integer DEFAULT false NOT NULL;
ALTER TABLE `diagnostic_runs` ADD `warnings` text DEFAULT '[]' NOT NULL;
ALTER TABLE `diagnostic_runs` ADD `calibrated_at` text;