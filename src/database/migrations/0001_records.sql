CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`work_order_id` text NOT NULL,
	`kind` text NOT NULL,
	`file_name` text NOT NULL,
	`mime` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`sha256` text NOT NULL,
	`remote_key` text,
	`step_id` text,
	`requirement_id` text,
	`library_document_id` text,
	`created_at` text NOT NULL,
	`local_uri` text,
	`upload_state` text NOT NULL,
	FOREIGN KEY (`work_order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE INDEX `attachments_work_order_id_index` ON `attachments` (`work_order_id`);
CREATE TABLE `device_links` (
	`id` text PRIMARY KEY NOT NULL,
	`work_order_id` text NOT NULL,
	`device_id` text NOT NULL,
	`vehicle_id` text NOT NULL,
	`linked_at` text NOT NULL,
	`unlinked_at` text,
	FOREIGN KEY (`work_order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE INDEX `device_links_work_order_id_index` ON `device_links` (`work_order_id`);
CREATE INDEX `device_links_device_id_index` ON `device_links` (`device_id`);
CREATE TABLE `order_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`work_order_id` text NOT NULL,
	`kind` text NOT NULL,
	`device_id` text,
	`text` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`work_order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE INDEX `order_notes_work_order_id_index` ON `order_notes` (`work_order_id`);
CREATE TABLE `photo_requests` (
	`work_order_id` text PRIMARY KEY NOT NULL,
	`step_id` text,
	`requirement_id` text,
	`replaced_attachment_id` text,
	FOREIGN KEY (`work_order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE TABLE `review_flags` (
	`id` text PRIMARY KEY NOT NULL,
	`work_order_id` text NOT NULL,
	`kind` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`work_order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE INDEX `review_flags_work_order_id_index` ON `review_flags` (`work_order_id`);
CREATE TABLE `step_results` (
	`id` text PRIMARY KEY NOT NULL,
	`work_order_id` text NOT NULL,
	`step_id` text NOT NULL,
	`values` text NOT NULL,
	`completed_at` text,
	FOREIGN KEY (`work_order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE UNIQUE INDEX `step_results_step_index` ON `step_results` (`work_order_id`,`step_id`);
CREATE TABLE `companies` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`contact_name` text NOT NULL,
	`contact_phone` text NOT NULL,
	`updated_at` text NOT NULL,
	`search_key` text NOT NULL
);

CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`imei` text NOT NULL,
	`serial` text NOT NULL,
	`model` text NOT NULL,
	`firmware` text,
	`vehicle_id` text,
	`company_id` text,
	`carrier_id` text,
	`search_key` text NOT NULL
);

CREATE INDEX `devices_search_key_index` ON `devices` (`search_key`);
CREATE INDEX `devices_vehicle_id_index` ON `devices` (`vehicle_id`);
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`plate` text NOT NULL,
	`vin` text,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`search_key` text NOT NULL
);

CREATE INDEX `vehicles_search_key_index` ON `vehicles` (`search_key`);
CREATE TABLE `library_documents` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`device_models` text NOT NULL,
	`file_name` text NOT NULL,
	`mime` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`sha256` text NOT NULL,
	`remote_key` text NOT NULL
);

CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`slug` text NOT NULL,
	`revision` integer NOT NULL,
	`name` text NOT NULL,
	`icon` text NOT NULL,
	`estimated_minutes` integer NOT NULL,
	`applies_to_models` text NOT NULL,
	`min_firmware` text NOT NULL,
	`self_install_allowed` integer NOT NULL,
	`steps` text NOT NULL,
	`sensor_ranges` text NOT NULL,
	`recommended_parameters` text NOT NULL
);

CREATE TABLE `commands` (
	`id` text PRIMARY KEY NOT NULL,
	`work_order_id` text NOT NULL,
	`device_id` text NOT NULL,
	`kind` text NOT NULL,
	`payload` text NOT NULL,
	`status` text NOT NULL,
	`error` text,
	`error_code` text,
	`created_at` text NOT NULL,
	`deadline_at` text,
	`finished_at` text,
	FOREIGN KEY (`work_order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE INDEX `commands_work_order_id_index` ON `commands` (`work_order_id`);
CREATE TABLE `diagnostic_runs` (
	`id` text PRIMARY KEY NOT NULL,
	`work_order_id` text NOT NULL,
	`device_id` text NOT NULL,
	`device_link_id` text NOT NULL,
	`ran_at` text NOT NULL,
	`last_seen_at` text,
	`firmware` text,
	`status` text,
	`checks` text NOT NULL,
	`passed` integer NOT NULL,
	`clock_offset_ms` integer,
	FOREIGN KEY (`work_order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE INDEX `diagnostic_runs_work_order_id_index` ON `diagnostic_runs` (`work_order_id`);
CREATE TABLE `completion_drafts` (
	`work_order_id` text PRIMARY KEY NOT NULL,
	`customer_contact_name` text,
	`customer_contact_phone` text,
	`unsigned_reason` text,
	FOREIGN KEY (`work_order_id`) REFERENCES `work_orders`(`id`) ON UPDATE no action ON DELETE cascade
);

CREATE TABLE `work_orders` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`number` text,
	`vehicle_id` text NOT NULL,
	`company_id` text NOT NULL,
	`carrier_id` text,
	`template_id` text NOT NULL,
	`assignee_id` text NOT NULL,
	`scheduled_at` text,
	`site_address` text,
	`instructions` text,
	`created_at` text NOT NULL,
	`progress` text NOT NULL,
	`started_at` text,
	`pinned_template_id` text,
	`cancelled_at` text,
	`completed_at` text,
	`completed_by_id` text,
	`completed_lat` real,
	`completed_lng` real,
	`completed_accuracy_meters` real,
	`customer_contact_name` text,
	`customer_contact_phone` text,
	`signature_media_id` text,
	`unsigned_reason` text,
	`synced_at` text,
	`current_step_id` text
);

CREATE INDEX `work_orders_list_index` ON `work_orders` (`synced_at`,`scheduled_at`);